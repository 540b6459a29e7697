export const stock = {
  title: 'Stock',
  allLocations: 'All locations',
  noLocation: 'No location',
  reelCount_one: '{{count}} reel',
  reelCount_other: '{{count}} reels',
  withEmpty_one: '{{reels}}, {{count}} empty',
  withEmpty_other: '{{reels}}, {{count}} empty',
  depleted: 'None left: {{colors}}',
  noReels: 'No reels',
  longest: 'longest {{length}}',
  lowEnd: 'likely {{length}} or more',
  low: {
    status: 'Low: {{shortfall}} under the minimum',
    statusOverall: 'Low: {{total}} in all locations, minimum {{minimum}}',
    notice_one: 'Low stock: {{cableType}}',
    notice_other: 'Low stock: {{count}} cable types',
  },
  missing_one: 'Includes {{length}} on a reel that a count did not find. Plans leave it out.',
  missing_other:
    'Includes {{length}} on {{count}} reels that a count did not find. Plans leave them out.',
  planCuts: 'Plan cuts',
  notSet: 'Not set',
  size: {
    label: 'Cable size',
    hint: 'It is filled in when you measure this cable. Saved reels keep their own size.',
  },
  minimum: {
    label: 'Minimum',
    hint: 'Stock is low when the total in all locations is under this.',
    remove: 'Remove the minimum',
  },
  empty: {
    title: 'No cable in stock',
    message: 'Your reels are added up here by cable type.',
  },
} as const;
