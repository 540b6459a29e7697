import type { Translation } from '../../catalog';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  calculate: 'Calculer',
  recent: 'Tourets récents',
  tabs: {
    index: 'Accueil',
    reels: 'Tourets',
    stock: 'Stock',
    jobs: 'Chantiers',
  },
  backupDue: {
    title: 'Pensez à sauvegarder',
    subtitle: '30 jours sans sauvegarde',
  },
  links: {
    reels: 'Tout voir',
    templates: 'Modèles',
    movements: 'Mouvements',
    settings: 'Réglages',
  },
};
