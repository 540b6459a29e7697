export const offcuts = {
  return: 'Return offcut',
  editTitle: 'Edit return',
  length: 'Length returned',
  preview: 'The use counts {{billed}} of its {{used}}',
  hint: 'The piece becomes a reel of its own.',
  tooLong: 'At most {{length}} of this use can be returned',
  useTooShort: '{{length}} of this use was returned, so it cannot be shorter',
  notRemovable: 'To remove this use, first undo what was returned.',
  reelName: 'Offcut of {{name}}',
  returnedAs: '{{length}} returned as reel {{number}}',
  returned: '{{length}} returned',
  entry: 'Returned offcut',
  undo: {
    action: 'Undo the return of {{length}}',
    question: 'Undo this return?',
    message: 'The {{length}} count as used again.',
    reel: {
      unused: 'Reel {{number}} is deleted.',
      used: 'Reel {{number}} stays, because cable was used from it.',
      deleted: 'Reel {{number}} is already deleted.',
    },
  },
} as const;
