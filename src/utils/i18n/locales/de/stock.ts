import type { Translation } from '../../catalog';
import type { stock as english } from '../en/stock';

export const stock: Translation<typeof english> = {
  title: 'Bestand',
  allLocations: 'Alle Lagerorte',
  noLocation: 'Ohne Lagerort',
  reelCount_one: '{{count}} Trommel',
  reelCount_other: '{{count}} Trommeln',
  withEmpty_one: '{{reels}}, {{count}} leer',
  withEmpty_other: '{{reels}}, {{count}} leer',
  depleted: 'Aufgebraucht: {{colors}}',
  noReels: 'Keine Trommeln',
  longest: 'längste {{length}}',
  lowEnd: 'wohl {{length}} oder mehr',
  low: {
    status: 'Knapp: {{shortfall}} unter Mindestbestand',
    statusOverall: 'Knapp: {{total}} an allen Lagerorten, Mindestbestand {{minimum}}',
    notice_one: 'Bestand knapp: {{cableType}}',
    notice_other: 'Bestand knapp: {{count}} Kabeltypen',
  },
  missing_one:
    'Davon {{length}} auf einer Trommel, die bei der Inventur fehlte. Sie wird nicht verplant.',
  missing_other:
    'Davon {{length}} auf {{count}} Trommeln, die bei der Inventur fehlten. Sie werden nicht verplant.',
  planCuts: 'Schnitte planen',
  notSet: 'Nicht festgelegt',
  size: {
    label: 'Kabelmaß',
    hint: 'Es wird beim Messen dieses Kabels eingesetzt. Gespeicherte Trommeln behalten ihr Maß.',
  },
  minimum: {
    label: 'Mindestbestand',
    hint: 'Der Bestand ist knapp, wenn die Summe aller Lagerorte darunter liegt.',
    remove: 'Mindestbestand entfernen',
  },
  empty: {
    title: 'Kein Kabel im Bestand',
    message: 'Ihre Trommeln werden hier nach Kabeltyp summiert.',
  },
};
