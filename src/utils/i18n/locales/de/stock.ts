import type { Translation } from '../../catalog';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  title: 'Bestand',
  allLocations: 'Alle Lagerorte',
  noLocation: 'Ohne Lagerort',
  reelCount_one: '{{count}} Trommel',
  reelCount_other: '{{count}} Trommeln',
  noReels: 'Keine Trommeln',
  byLocation: 'Nach Lagerort',
  longest: 'längste {{length}}',
  includesEstimates: 'Enthält Schätzungen: wohl {{length}} oder mehr',
  legend: {
    longest: 'Längstes Stück',
    others: 'Übrige Trommeln',
  },
  low: {
    status: 'Knapp: unter dem Minimum von {{minimum}}',
    statusOverall: 'Knapp: {{total}} an allen Lagerorten, Minimum {{minimum}}',
    notice_one: 'Bestand knapp: {{cableType}}',
    notice_other: 'Bestand knapp: {{count}} Kabeltypen',
  },
  actions: {
    showReels: 'Trommeln anzeigen',
    planCuts: 'Schnitte planen',
    setMinimum: 'Minimum festlegen',
  },
  minimum: {
    label: 'Minimum',
    value: 'Minimum {{minimum}}',
    hint: 'Der Bestand ist knapp, wenn die Summe aller Lagerorte darunter liegt.',
    remove: 'Minimum entfernen',
  },
  empty: {
    title: 'Kein Kabel im Bestand',
    message: 'Ihre Trommeln werden hier nach Kabeltyp summiert.',
  },
};
