import type { Translation } from '../../catalog';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  calculate: 'Berechnen',
  recent: 'Letzte Trommeln',
  crew: 'Bestand und Aufträge',
  links: {
    reels: 'Trommeln',
    templates: 'Vorlagen',
    movements: 'Buchungen',
    settings: 'Einstellungen',
    stock: 'Bestand',
    cutPlan: 'Schnittplan',
    usage: 'Verbrauch',
    pull: 'Mehrfachzug',
  },
};
