export const reels = {
  fields: {
    name: 'Name',
    reference: 'Reference',
    cableType: 'Cable type',
    location: 'Location',
    job: 'Job',
    note: 'Note',
  },
  changeUndone: 'Change undone',
} as const;
