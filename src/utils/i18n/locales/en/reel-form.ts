export const reelForm = {
  newTitle: 'New reel',
  editTitle: 'Edit reel',
  nameRequired: 'Enter a name or a cable type',
  length: 'Length',
  dimensions: 'Dimensions',
  sources: {
    dimensions: 'Measure it',
    known: 'Known length',
  },
  calibrate: 'Calibrate with a known length',
  calibrateHint: 'For a new drum with its label',
  endsCalibration: 'This change ends the reel’s calibration.',
  lengthStays: 'The length stays {{length}}, because it does not come from these dimensions.',
  similarTypes: 'Is it one of your cable types? Choose it to keep the stock together.',
  recalculate: {
    title: 'Recalculate the length?',
    redo: 'Recalculating redoes the last measurement with the new figures, and takes off what was used since.',
    remeasure:
      'Recalculating counts as a re-measure made now, so nothing that was used comes off it.',
    yes: 'Recalculate to {{length}}',
    no: 'Keep {{length}}',
  },
  pastUses: {
    title: 'Change past uses too?',
    message_one:
      '{{count}} use of this reel is recorded as {{before}}. Should it count as {{after}}?',
    message_other:
      '{{count}} uses of this reel are recorded as {{before}}. Should they count as {{after}}?',
    noType: '“No cable type”',
    yes: 'Change past uses',
    no: 'Only from now on',
  },
  photo: {
    take: 'Take photo',
    choose: 'Choose photo',
    remove: 'Remove photo',
    denied: 'Photo access denied — enable in system settings',
    failed: 'The photo could not be added. Try again.',
  },
  noColor: 'No colour',
  count: {
    label: 'How many',
    decrease: 'One reel fewer',
    increase: 'One more reel',
    invalid: 'Enter a whole number from 1 to {{maximum}}',
    hint: 'Each reel gets its own number.',
    referenceHint: 'Each reel gets its own number. Only the first gets the reference.',
    done: 'Added {{reelCount}} reels, numbered {{numbers}}',
  },
} as const;
