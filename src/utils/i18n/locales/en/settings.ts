export const settings = {
  title: 'Settings',
  sections: {
    measuring: 'Measuring',
    display: 'Display',
    premium: 'Premium',
    data: 'Your data',
    about: 'About',
  },
  lengthUnit: 'Length unit',
  lengthUnits: {
    m: 'Metres',
    ft: 'Feet',
  },
  defaultUnit: 'Default unit',
  defaultUnitHint: 'For diameters and widths',
  fillCoefficient: {
    label: 'Default fill coefficient',
    hint: '{{value}} suits neat winding. Use less for loose winding. Saved reels keep their own.',
    reset: 'Reset to {{value}}',
  },
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  deviceLanguage: 'Same as the device',
  backup: {
    title: 'Backup',
  },
  spreadsheets: {
    title: 'Spreadsheets',
    subtitle: 'Import and export',
  },
  disclaimer:
    'A calculated length is an estimate. The winding method, turn spacing and irregularities can change the real length.',
} as const;
