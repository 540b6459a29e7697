export const calculator = {
  title: 'Calculator',
  disclaimer: 'Real length depends on the winding.',
  readingDisclaimer: 'Only as good as the figures entered.',
  useImperial: 'Use feet and inches',
  keepMetric: 'Keep metric units',
  saveAsReel: 'Save as reel',
} as const;
