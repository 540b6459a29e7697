export const home = {
  calculate: 'Calculate',
  recent: 'Recent reels',
  tabs: {
    index: 'Home',
    reels: 'Reels',
    stock: 'Stock',
    jobs: 'Jobs',
  },
  backupDue: {
    title: 'Time for a backup',
    subtitle: '30 days of changes without one',
  },
  links: {
    reels: 'All reels',
    templates: 'Templates',
    movements: 'Movements',
    settings: 'Settings',
  },
} as const;
