import type { Translation } from '../../catalog';
import type { reelForm as english } from '../en/reel-form';

export const reelForm: Translation<typeof english> = {
  newTitle: 'Neue Trommel',
  editTitle: 'Trommel bearbeiten',
  nameRequired: 'Geben Sie Name oder Kabeltyp ein',
  length: 'Länge',
  dimensions: 'Maße',
  sources: {
    dimensions: 'Messen',
    known: 'Bekannt',
  },
  calibrate: 'Mit bekannter Länge kalibrieren',
  calibrateHint: 'Für eine neue Trommel mit Etikett',
  endsCalibration: 'Diese Änderung beendet die Kalibrierung.',
  lengthStays: 'Die Länge bleibt {{length}}, da sie nicht aus diesen Maßen stammt.',
  similarTypes: 'Ist es einer Ihrer Kabeltypen? Wählen Sie ihn, damit der Bestand zusammenbleibt.',
  recalculate: {
    title: 'Länge neu berechnen?',
    redo: 'Die letzte Messung wird mit den neuen Werten wiederholt, abzüglich der Entnahmen seitdem.',
    remeasure: 'Das gilt als jetzige Nachmessung. Es werden keine Entnahmen abgezogen.',
    yes: 'Neu berechnen: {{length}}',
    no: '{{length}} behalten',
  },
  pastUses: {
    title: 'Auch frühere Entnahmen ändern?',
    message_one:
      '{{count}} Entnahme dieser Trommel ist als {{before}} gebucht. Soll sie als {{after}} zählen?',
    message_other:
      '{{count}} Entnahmen dieser Trommel sind als {{before}} gebucht. Sollen sie als {{after}} zählen?',
    noType: '„Kein Kabeltyp“',
    yes: 'Frühere Entnahmen ändern',
    no: 'Erst ab jetzt',
  },
  photo: {
    take: 'Foto machen',
    choose: 'Foto wählen',
    remove: 'Foto entfernen',
    denied: 'Fotozugriff verweigert — in den Systemeinstellungen erlauben',
    failed: 'Das Foto konnte nicht hinzugefügt werden. Bitte erneut versuchen.',
  },
  noColor: 'Keine Farbe',
  count: {
    label: 'Anzahl',
    decrease: 'Eine Trommel weniger',
    increase: 'Eine Trommel mehr',
    invalid: 'Eine ganze Zahl von 1 bis {{maximum}} eingeben',
    hint: 'Jede Trommel bekommt eine eigene Nummer.',
    referenceHint: 'Jede Trommel bekommt eine eigene Nummer, nur die erste die Referenz.',
    done: '{{reelCount}} Trommeln angelegt, Nummern {{numbers}}',
  },
};
