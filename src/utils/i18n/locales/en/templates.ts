export const templates = {
  title: 'Templates',
  apply: 'Apply template',
  applyShort: 'Template',
  create: 'New template',
  edit: 'Edit template',
  name: 'Name',
  nameRequired: 'Enter a name',
  empty: {
    title: 'No templates',
    message:
      'A template holds the core, width and cable of a reel that you use often, so that one measurement is enough.',
  },
  flangeHint: 'The flange diameter is optional. With it, you can measure from the rim.',
  deleteNamed: 'Delete {{name}}',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'Reels made from this template keep their values.',
  missing: 'This template no longer exists',
} as const;
