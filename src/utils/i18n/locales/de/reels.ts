import type { Translation } from '../../catalog';
import type { reels as english } from '../en/reels';

export const reels: Translation<typeof english> = {
  fields: {
    name: 'Name',
    reference: 'Referenz',
    cableType: 'Kabeltyp',
    location: 'Lagerort',
    job: 'Auftrag',
    note: 'Notiz',
  },
  changeUndone: 'Änderung rückgängig gemacht',
};
