import type { Translation } from '../../catalog';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {
  title: 'Liste importieren',
  prompt:
    'Wählen Sie die Kabelliste als CSV- oder Excel-Datei (.xlsx), oder fügen Sie kopierte Zeilen ein.',
  paste: 'Zeilen einfügen',
  pastedRows: 'Eingefügte Zeilen',
  emptyClipboard: 'Kopieren Sie zuerst die Zeilen',
  guide: {
    columns: {
      title: 'Spalten frei wählbar',
      text: 'Eine Zeile braucht eine Länge. Bezeichnung, Von und Nach, Typ, Querschnitt, Einheit und Anzahl werden in jeder Reihenfolge mitgelesen.',
    },
    revisions: {
      title: 'Eine geänderte Liste',
      text: 'Importieren Sie sie genauso. Strecken werden nach ihrer Bezeichnung aktualisiert, erledigte Schnitte bleiben.',
    },
  },
  fields: {
    label: 'Bezeichnung',
    origin: 'Von',
    destination: 'Nach',
    cableType: 'Kabeltyp',
    cores: 'Adern',
    size: 'Querschnitt',
    color: 'Farbe',
    length: 'Länge',
    unit: 'Einheit',
    quantity: 'Anzahl',
  },
  lengthQuestion: 'Welche Länge soll geschnitten werden?',
  missingLengthColumn: 'Wählen Sie die Spalte mit den Längen.',
  upToDate: 'Der Auftrag entspricht bereits dieser Liste.',
  sections: {
    unknownType: 'Typen ohne Bestand',
    skippedRow: 'Übersprungene Zeilen',
    update: 'Geänderte Strecken',
    missingRun: 'Nicht in dieser Liste',
    addition: 'Neue Strecken',
  },
  types: {
    keepNew: 'Als neuen Typ behalten',
    keepBlank: 'Leer lassen',
    matched: 'Entspricht {{stockType}}',
  },
  missing: {
    question_one: '{{count}} Strecke des Auftrags fehlt in dieser Liste',
    question_other: '{{count}} Strecken des Auftrags fehlen in dieser Liste',
    keep: 'Behalten',
    remove: 'Entfernen',
  },
  was: 'vorher {{values}}',
  cutsStay_one: 'Der erledigte Schnitt bleibt',
  cutsStay_other: 'Die {{count}} erledigten Schnitte bleiben',
  flaws: {
    tooShort: 'Schon geschnitten und jetzt zu kurz',
    otherType: 'Schon aus einem anderen Kabeltyp geschnitten',
  },
  rowProblems: {
    missingLength: 'Eine Strecke braucht eine Länge über 0.',
    twoNumbers: '{{field}}: „{{text}}“ ist keine einzelne Länge.',
    invalidQuantity: '{{field}}: „{{text}}“ muss eine ganze Zahl ab 1 sein.',
    total:
      'Das sieht nach einer Summe aus. Ist es eine Strecke, ergänzen Sie Bezeichnung und Kabeltyp.',
  },
  done: 'Liste importiert',
  doneWithSkips_one: 'Liste importiert, {{count}} Zeile übersprungen',
  doneWithSkips_other: 'Liste importiert, {{count}} Zeilen übersprungen',
};
