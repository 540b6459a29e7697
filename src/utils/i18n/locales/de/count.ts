import type { Translation } from '../../catalog';
import type { count as english } from '../en/count';

export const count: Translation<typeof english> = {
  action: 'Inventur',
  title: 'Inventur',
  titleAt: 'Inventur {{location}}',
  pickLocation: 'Welcher Lagerort?',
  progress: 'von {{total}} gezählt',
  hint: 'Abweichung? Trommel antippen.',
  last: 'Letzte Inventur',
  captions: {
    same: 'Stimmt',
    changed: 'Neu',
    missing: 'Fehlt',
  },
  choices: {
    counted: 'Länge stimmt',
    correct: 'Neue Länge',
    remeasure: 'Nachmessen',
    missing: 'Nicht hier',
    clear: 'Antwort löschen',
  },
  changeAnswer: '{{answer}}. Antwort ändern',
  less: '−{{length}}',
  more: '+{{length}}',
  add: {
    action: 'Trommel',
    title: 'Welche Trommel ist noch hier?',
    done: '{{name}} ist jetzt hier, am Ende der Liste',
    none: 'Alle Ihre Trommeln sind schon hier',
  },
  finish: 'Inventur abschließen',
  unanswered: {
    title_one: '{{count}} Trommel ist nicht gezählt',
    title_other: '{{count}} Trommeln sind nicht gezählt',
    missing: 'Als „nicht hier“ buchen',
    omitted: 'In dieser Inventur auslassen',
  },
  result: {
    found: 'von {{total}} gefunden',
    lengths: 'Soll {{expected}}, Ist {{found}}',
    noDifferences: 'Keine Abweichungen',
    differencesHeading: 'Abweichungen',
    missingHeading: 'Nicht hier',
    archived: 'Archiviert',
    moved: 'Jetzt: {{location}}',
    done: 'Fertig',
  },
  notFound: 'Diese Inventur gibt es nicht mehr',
};
