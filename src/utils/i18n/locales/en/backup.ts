export const backup = {
  title: 'Backup',
  contents: {
    reels_one: 'reel',
    reels_other: 'reels',
    movements_one: 'movement',
    movements_other: 'movements',
    templates_one: 'template',
    templates_other: 'templates',
    photos_one: 'photo',
    photos_other: 'photos',
  },
  backUp: {
    never: 'No backup yet',
    lastRestore: 'Last restore {{date}}',
    last: 'Last backup {{date}}',
    description: 'One file holds everything. Keep it somewhere other than this device.',
    action: 'Back up',
    done: 'Backup made. Check that it arrived where you sent it.',
    doneWithoutPhotos_one: 'Backup made, without {{count}} photo that is no longer on this device.',
    doneWithoutPhotos_other:
      'Backup made, without {{count}} photos that are no longer on this device.',
  },
  restore: {
    title: 'Restore a backup',
    description: 'You see what the file holds before anything is replaced.',
    action: 'Restore from a file',
    question: 'Restore this backup?',
    source: 'Backup of {{date}}',
    done: 'Backup restored.',
  },
  takeBack: {
    description: 'What the last restore replaced is kept on this device.',
    action: 'Take back the restore',
    question: 'Take back the restore?',
    source: 'Data replaced on {{date}}',
    done: 'Restore taken back.',
  },
  preview: {
    replaced: 'Replaces, on this device',
    explanation:
      'Settings, stock minimums and jobs are replaced too. All of it is kept, so you can take this back.',
    snapshotLoss: 'The data replaced on {{date}} will no longer be kept.',
  },
  phases: { writing: 'Backing up', checking: 'Checking the file', restoring: 'Restoring' },
  wait: 'Wait until this has finished',
  unchanged: 'Nothing was changed.',
  restoreErrors: {
    foreign: 'This file is not a Cabletally backup. Choose a zip file made with Back up.',
    truncated: 'This backup is incomplete: its end is missing. Copy or download it again.',
    corrupt: 'This backup is damaged. Copy it again, or choose another one.',
    newer: 'This backup comes from a newer version of Cabletally. Update the app first.',
    tooLarge: 'This backup, or the data that it would replace, is over the limit of 2 GB.',
    invalidData: 'This backup holds impossible values, or lengths that differ from their history.',
    storage: 'Could not restore. Check that the device has free space, then try again.',
  },
  backUpErrors: {
    tooLarge: 'No backup was made: your data is over the limit of 2 GB. Remove some photos.',
    invalidData:
      'No backup was made: some saved data is damaged. Export your reels and movements as spreadsheets to keep a copy.',
    storage: 'No backup was made. Check that the device has free space, then try again.',
  },
} as const;
