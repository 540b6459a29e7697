export const reelForm = {
  newTitle: 'New reel',
  editTitle: 'Edit reel',
  nameRequired: 'Enter a name',
  length: 'Length',
  dimensions: 'Dimensions',
  sources: {
    dimensions: 'Measure it',
    known: 'Known length',
  },
  calibrate: 'Calibrate with a known length',
  calibrateHint: 'For a new drum with its label',
  endsCalibration: 'This change ends the reel’s calibration.',
  keepLength: 'Keep {{length}}',
  useEstimate: 'New estimate {{length}}',
  lengthStays:
    'The length stays {{length}}. A new estimate needs every dimension and today’s outer diameter.',
  photo: {
    take: 'Take photo',
    choose: 'Choose photo',
    remove: 'Remove photo',
    denied: 'Photo access denied — enable in system settings',
    failed: 'The photo could not be added. Try again.',
  },
} as const;
