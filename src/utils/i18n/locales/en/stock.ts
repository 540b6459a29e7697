export const stock = {
  title: 'Stock',
  allLocations: 'All locations',
  noLocation: 'No location',
  reelCount_one: '{{count}} reel',
  reelCount_other: '{{count}} reels',
  noReels: 'No reels',
  byLocation: 'By location',
  longest: 'longest {{length}}',
  includesEstimates: 'Includes estimates: likely {{length}} or more',
  legend: {
    longest: 'Longest piece',
    others: 'Other reels',
  },
  low: {
    status: 'Low: under the minimum of {{minimum}}',
    statusOverall: 'Low: {{total}} in all locations, minimum {{minimum}}',
    notice_one: 'Low stock: {{cableType}}',
    notice_other: 'Low stock: {{count}} cable types',
  },
  actions: {
    showReels: 'Show reels',
    planCuts: 'Plan cuts',
    setMinimum: 'Set a minimum',
  },
  minimum: {
    label: 'Minimum',
    value: 'Minimum {{minimum}}',
    hint: 'Stock is low when the total in all locations is under this.',
    remove: 'Remove the minimum',
  },
  empty: {
    title: 'No cable in stock',
    message: 'Your reels are added up here by cable type.',
  },
} as const;
