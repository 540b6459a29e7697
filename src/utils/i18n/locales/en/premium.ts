export const premium = {
  locked: {
    title: 'This needs Premium',
    message: 'Your saved reels and their history stay open to you.',
    action: 'See plans',
  },
} as const;
