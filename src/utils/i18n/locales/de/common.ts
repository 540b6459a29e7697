import type { Translation } from '../../catalog';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Cabletally',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  confirm: 'Bestätigen',
  save: 'Speichern',
  delete: 'Löschen',
  edit: 'Bearbeiten',
  undo: 'Rückgängig',
  dismiss: 'Meldung schließen',
  retry: 'Erneut versuchen',
  search: 'Suchen',
  clearSearch: 'Suche löschen',
  noMatches: 'Keine Treffer',
  loading: 'Wird geladen',
  noResult: 'Noch kein Ergebnis',
  locked: 'Erfordert Premium',
  saveToFolder: 'In Ordner speichern',
  savedToFolder: 'Im Ordner gespeichert',
  saveFailed: 'Speichern fehlgeschlagen, bitte erneut versuchen',
  loadFailed: 'Laden fehlgeschlagen',
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Sie wurden nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  keypad: {
    label: 'Ziffernblock',
    backspace: 'Rücktaste',
    hide: 'Ziffernblock ausblenden',
    next: 'Weiter',
    fraction: 'Bruch',
    digits: 'Ziffern',
  },
  number: {
    invalid: 'Geben Sie eine Zahl ein, z. B. {{example}}',
    ambiguous: 'Meinen Sie {{grouped}} oder {{decimal}}?',
    required: 'Geben Sie einen Wert ein',
    notPositive: 'Muss größer als 0 sein',
    tooLarge: 'Darf höchstens {{maximum}} sein',
  },
  unitNames: {
    mm: 'Millimeter',
    cm: 'Zentimeter',
    m: 'Meter',
    in: 'Zoll',
    ft: 'Fuß',
  },
  database: {
    failedTitle: 'Ihre Trommeln konnten nicht geöffnet werden',
    failedMessage:
      'Nichts wurde geändert oder gelöscht. Schließen Sie andere Kopien von Cabletally, prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    migrationTitle: 'Update wird abgeschlossen',
    migrationMessage:
      'Das geschieht nur einmal. Trommeln und Verlauf bleiben erhalten, auch wenn die App geschlossen wird.',
    migrationProgress: 'Verlauf wird aktualisiert',
    newerTitle: 'Cabletally aktualisieren',
    newerMessage:
      'Ihre Trommeln wurden mit einer neueren Version gespeichert. Sie sind unverändert und öffnen sich nach dem Update.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Alles Gespeicherte ist sicher.',
  },
  notFound: {
    title: 'Seite nicht gefunden',
    message: 'Dieser Link führt in Cabletally ins Leere.',
    action: 'Zur Startseite',
  },
};
