export const names = {
  title: 'Names',
  subtitle: 'Cable types, locations and jobs',
  kinds: {
    cableType: 'Cable types',
    location: 'Locations',
    job: 'Jobs',
  },
  listHint: 'Tap a name to rename, merge or delete it.',
  empty: {
    cableType: 'No cable types yet',
    location: 'No locations yet',
    job: 'No jobs yet',
    message: 'Names appear here as you give them to reels and uses.',
  },
  rename: 'Rename',
  required: 'Enter a name',
  hint: 'The name changes everywhere, in past entries too. To merge two, enter the other one’s name.',
  unused: 'Nothing uses this name.',
  renamed: 'Renamed to {{name}}',
  merge: {
    title: 'Merge {{source}} into {{target}}?',
    cableType:
      '{{target}} takes over {{reels}}, {{uses}} and any planned cuts, and keeps the larger minimum.',
    location: '{{target}} takes over {{reels}}.',
    job: '{{target}} takes over {{uses}} and any planned cuts.',
    final: 'This is final.',
    confirm: 'Merge',
    done: 'Merged {{source}} into {{target}}',
  },
  jobPicker: {
    newTitle: 'New job',
    title: 'Which job?',
    confirm: 'Done',
  },
} as const;
