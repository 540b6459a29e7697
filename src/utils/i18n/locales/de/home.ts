import type { Translation } from '../../catalog';
import type { home as english } from '../en/home';

export const home: Translation<typeof english> = {
  calculate: 'Berechnen',
  recent: 'Letzte Trommeln',
  tabs: {
    index: 'Start',
    reels: 'Trommeln',
    stock: 'Bestand',
    jobs: 'Aufträge',
  },
  backupDue: {
    title: 'Zeit für eine Sicherung',
    subtitle: 'Seit 30 Tagen ungesichert',
  },
  links: {
    reels: 'Alle',
    templates: 'Vorlagen',
    movements: 'Buchungen',
    settings: 'Einstellungen',
  },
};
