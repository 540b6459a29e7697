export const home = {
  calculate: 'Calculate',
  recent: 'Recent reels',
  tabs: {
    index: 'Home',
    reels: 'Reels',
    stock: 'Stock',
    jobs: 'Jobs',
  },
  links: {
    reels: 'All reels',
    templates: 'Templates',
    movements: 'Movements',
    settings: 'Settings',
  },
} as const;
