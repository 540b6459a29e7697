export const calculator = {
  title: 'Calculator',
  disclaimer: 'Real length depends on the winding.',
  readingDisclaimer: 'Only as good as the figures entered.',
  saveAsReel: 'Save as reel',
} as const;
