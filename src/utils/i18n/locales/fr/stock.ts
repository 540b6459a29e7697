import type { Translation } from '../../catalog';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  title: 'Stock',
  allLocations: 'Tous les emplacements',
  noLocation: 'Sans emplacement',
  reelCount_one: '{{count}} touret',
  reelCount_other: '{{count}} tourets',
  noReels: 'Aucun touret',
  byLocation: 'Par emplacement',
  longest: 'le plus long {{length}}',
  includesEstimates: 'Comprend des estimations : probablement {{length}} ou plus',
  legend: {
    longest: 'Plus grande longueur',
    others: 'Autres tourets',
  },
  low: {
    status: 'Stock bas : sous le minimum de {{minimum}}',
    statusOverall: 'Stock bas : {{total}} au total, minimum {{minimum}}',
    notice_one: 'Stock bas : {{cableType}}',
    notice_other: 'Stock bas : {{count}} types de câble',
  },
  actions: {
    showReels: 'Voir les tourets',
    planCuts: 'Planifier les coupes',
    setMinimum: 'Définir un minimum',
  },
  minimum: {
    label: 'Minimum',
    value: 'Minimum {{minimum}}',
    hint: 'Le stock est bas quand le total de tous les emplacements passe sous ce seuil.',
    remove: 'Supprimer le minimum',
  },
  empty: {
    title: 'Aucun câble en stock',
    message: 'Vos tourets sont totalisés ici par type de câble.',
  },
};
