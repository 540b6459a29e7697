import type { Translation } from '../../catalog';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  calculate: 'Calculer',
  recent: 'Tourets récents',
  crew: 'Stock et chantiers',
  links: {
    reels: 'Tourets',
    templates: 'Modèles',
    movements: 'Mouvements',
    settings: 'Réglages',
    stock: 'Stock',
    cutPlan: 'Plan de coupe',
    usage: 'Conso. par chantier',
    pull: 'Tirage groupé',
  },
};
