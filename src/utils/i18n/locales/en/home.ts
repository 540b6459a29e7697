export const home = {
  calculate: 'Calculate',
  recent: 'Recent reels',
  crew: 'Stock and jobs',
  links: {
    reels: 'All reels',
    templates: 'Templates',
    movements: 'Movements',
    settings: 'Settings',
    stock: 'Stock',
    cutPlan: 'Cut plan',
    usage: 'Usage by job',
    pull: 'Multi-reel pull',
  },
} as const;
