import type { Translation } from '../../catalog';
import type { reels as english } from '../en/reels';

export const reels: Translation<typeof english> = {
  fields: {
    name: 'Nom',
    reference: 'Référence',
    cableType: 'Type de câble',
    location: 'Emplacement',
    job: 'Chantier',
    note: 'Note',
  },
  changeUndone: 'Modification annulée',
};
