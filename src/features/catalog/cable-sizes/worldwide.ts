// docs/measuring.md lists the sources of these figures.
import type { FamilyData } from './family-data';

export const WORLDWIDE_FAMILIES: FamilyData[] = [
  {
    name: 'Cat5e',
    aliases: ['Cat5'],
    sizes: [['U/UTP', 5.06, 10]],
  },
  {
    name: 'Cat6',
    aliases: [],
    sizes: [['U/UTP', 6.2, 10]],
  },
  {
    name: 'Cat6A',
    aliases: [],
    sizes: [
      ['U/UTP', 7.12, 11],
      ['F/UTP', 7.22, 10],
    ],
  },
  {
    name: 'Cat7',
    aliases: [],
    sizes: [['S/FTP', 7.55, 10]],
  },
  {
    name: 'Coax',
    aliases: ['RG'],
    sizes: [
      ['RG6', 6.92, 3],
      ['RG59', 6.12, 3],
      ['RG11', 10.34, 3],
      ['RG58', 4.94, 3],
      ['RG213', 10.3, 3],
    ],
  },
];
