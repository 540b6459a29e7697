import type { Translation } from '../../catalog';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  title: 'Stock',
  allLocations: 'Tous les emplacements',
  noLocation: 'Sans emplacement',
  reelCount_one: '{{count}} touret',
  reelCount_other: '{{count}} tourets',
  withEmpty_one: '{{reels}}, dont {{count}} vide',
  withEmpty_other: '{{reels}}, dont {{count}} vides',
  depleted: 'Épuisé\u00a0: {{colors}}',
  noReels: 'Aucun touret',
  longest: 'le plus long {{length}}',
  lowEnd: 'sans doute {{length}} ou plus',
  low: {
    status: 'Stock bas : {{shortfall}} sous le minimum',
    statusOverall: 'Stock bas : {{total}} au total, minimum {{minimum}}',
    notice_one: 'Stock bas : {{cableType}}',
    notice_other: 'Stock bas : {{count}} types de câble',
  },
  missing_one: 'Dont {{length}} sur un touret absent à l’inventaire. Les plans l’ignorent.',
  missing_other:
    'Dont {{length}} sur {{count}} tourets absents à l’inventaire. Les plans les ignorent.',
  planCuts: 'Planifier les coupes',
  notSet: 'Non défini',
  size: {
    label: 'Taille du câble',
    hint: 'Elle est préremplie quand vous mesurez ce câble. Les tourets enregistrés gardent la leur.',
  },
  minimum: {
    label: 'Minimum',
    hint: 'Le stock est bas quand le total de tous les emplacements passe sous ce seuil.',
    remove: 'Supprimer le minimum',
  },
  empty: {
    title: 'Aucun câble en stock',
    message: 'Vos tourets sont totalisés ici par type de câble.',
  },
};
