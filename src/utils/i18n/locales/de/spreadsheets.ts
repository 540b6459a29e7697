import type { Translation } from '../../catalog';
import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: Translation<typeof english> = {
  title: 'Tabellen',
  yes: 'Ja',
  fields: {
    name: 'Name',
    reference: 'Referenz',
    cableType: 'Kabeltyp',
    location: 'Lagerort',
    length: 'Länge',
    marginBelow: 'Toleranz nach unten',
    marginAbove: 'Toleranz nach oben',
    archived: 'Archiviert',
    id: 'Cabletally-ID',
  },
  headers: {
    updatedAt: 'Zuletzt geändert',
    date: 'Datum',
    reel: 'Trommel',
    movement: 'Buchung',
    change: 'Änderung',
    lengthAfter: 'Länge danach',
    used: 'Verbrauch',
    method: 'Methode',
    undone: 'Rückgängig gemacht',
    useCount: 'Entnahmen',
    from: 'Von',
    to: 'Bis',
  },
  exports: {
    section: 'Exportieren',
    hint: 'Exporte sind CSV-Dateien für Excel, Numbers oder Google Tabellen. Fotos und Einstellungen enthält nur eine Sicherung.',
    progress: 'Datei wird geschrieben',
    failed: 'Export fehlgeschlagen, bitte erneut versuchen',
    reels: {
      title: 'Trommeln',
      description: 'Jede Trommel mit ihrer Restlänge',
      action: 'Trommeln exportieren',
      empty: 'Es gibt noch keine Trommeln zum Exportieren',
      fileName: 'trommeln',
    },
    movements: {
      title: 'Buchungen',
      description: 'Der ganze Verlauf, älteste zuerst',
      action: 'Buchungen exportieren',
      empty: 'Es gibt noch keine Buchungen zum Exportieren',
      fileName: 'buchungen',
    },
    usage: {
      title: 'Verbrauch nach Auftrag',
      description: 'Kabel je Auftrag, für die Abrechnung',
      action: 'Verbrauch exportieren',
      empty: 'In diesem Zeitraum wurde kein Kabel entnommen',
      fileName: 'verbrauch',
    },
  },
  import: {
    section: 'Importieren',
    title: 'Trommeln importieren',
    cardTitle: 'Ihre Bestandsliste',
    description: 'Trommeln aus CSV oder Excel anlegen oder aktualisieren',
    prompt:
      'Wählen Sie eine CSV- oder Excel-Datei (.xlsx). Sie sehen jede Änderung vor dem Speichern.',
    choose: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    reading: 'Datei wird gelesen',
    saving: 'Trommeln werden gespeichert',
    done: 'Import abgeschlossen',
    showReels: 'Trommeln ansehen',
    guide: {
      columns: {
        title: 'Eine Trommel pro Zeile',
        text: 'Eine neue Trommel braucht Name und Länge. Referenz, Kabeltyp und Lagerort sind optional, die Reihenfolge der Spalten ist beliebig.',
      },
      savedReels: {
        title: 'Ihre Längen bleiben erhalten',
        text: 'Vorhandene Trommeln werden an Referenz oder Name erkannt. Ihre Länge ändert sich nur, wo Sie ein Häkchen setzen.',
      },
    },
  },
  counts: {
    planned: {
      added: 'Neu',
      updated: 'Zu ändern',
      unchanged: 'Unverändert',
      skipped: 'Fehlerhaft',
    },
    done: {
      added: 'Angelegt',
      updated: 'Geändert',
      unchanged: 'Unverändert',
      skipped: 'Ausgelassen',
    },
  },
  columns: {
    title: 'Spalten',
    none: 'Keine Spalte',
    unnamed: 'Spalte {{number}}',
    missing: {
      name: 'Um Trommeln anzulegen, wählen Sie die Spalte mit den Namen.',
      length: 'Um Trommeln anzulegen, wählen Sie die Spalte mit den Längen.',
    },
  },
  decimalMark: {
    question: 'Was bedeutet „{{text}}“ in dieser Datei?',
    hint: 'Ihre Antwort gilt für die ganze Spalte.',
  },
  unit: {
    label: 'Längen ohne Einheit sind in',
    m: 'Meter',
    ft: 'Fuß',
  },
  preview: {
    title: 'Vorschau',
    notSaved: 'Gespeichert wird erst beim Bestätigen',
    worksheet: 'Tabellenblatt',
    upToDate: 'Ihre Trommeln stimmen bereits mit dieser Datei überein.',
    noChanges: 'Nichts zu ändern',
    awaitingAnswer: 'Beantworten Sie die Frage, um die Zeilen zu sehen',
    differences_one:
      '{{count}} Trommel hat hier eine andere Länge. Zum Korrigieren in der Liste auswählen.',
    differences_other:
      '{{count}} Trommeln haben hier eine andere Länge. Zum Korrigieren in der Liste auswählen.',
    totals_one: '{{count}} Summenzeile wird ausgelassen.',
    totals_other: '{{count}} Summenzeilen werden ausgelassen.',
    sections: {
      problems: 'Ausgelassene Zeilen',
      lengthDifferences: 'Abweichende Längen',
      detailUpdates: 'Geänderte Angaben',
      additions: 'Neue Trommeln',
    },
    line: 'Zeile {{line}}',
    estimate: 'Schätzung',
    valueSet: '{{field}}: {{imported}}',
    valueChanged: '{{field}}: {{imported}} (bisher {{saved}})',
    lengthDifference: 'Jetzt {{saved}}, in der Datei {{imported}}',
    lengthHint:
      'Mit Häkchen wird die Trommel auf die Länge der Datei korrigiert. Eine alte Datei kann inzwischen entnommenes Kabel enthalten.',
    selectAll: 'Alle auswählen',
    deselectAll: 'Auswahl aufheben',
  },
  rowProblems: {
    notNumber: '{{field}}: „{{text}}“ ist keine Länge. Schreiben Sie sie in einfachen Ziffern.',
    date: '{{field}}: „{{text}}“ sieht wie ein Datum aus. Ändern Sie das Zellformat und geben Sie den Wert neu ein.',
    outOfRange: '{{field}}: „{{text}}“ muss zwischen 0 und {{maxLength}} {{unit}} liegen.',
    ambiguous: '{{field}}: „{{text}}“ kann ein Dezimal- oder ein Tausenderzeichen enthalten.',
    tooLong: '{{field}} hat mehr als {{limit}} Zeichen.',
    missingValue: '{{field}} fehlt, ist für eine neue Trommel aber nötig.',
    extraCells:
      'Diese Zeile hat mehr Zellen als die Kopfzeile. Setzen Sie Werte mit Komma oder Semikolon in Anführungszeichen.',
    possibleTotal:
      'Das sieht wie eine Summe aus. Falls es eine Trommel ist, ergänzen Sie Referenz und Kabeltyp.',
    severalReels:
      'Diese Zeile passt zu {{reelCount}} gespeicherten Trommeln. Geben Sie jeder eine eigene Referenz.',
    sameReel: 'Zeile {{otherLine}} betrifft dieselbe Trommel.',
    deletedReel:
      'Diese Trommel wurde in der App gelöscht. Entfernen Sie ihre ID, um sie erneut hinzuzufügen.',
    referenceConflict:
      'Diese ID gehört zur Trommel mit der Referenz {{savedReference}}. Löschen Sie die ID für eine neue Trommel oder ändern Sie die Referenz in der App.',
  },
  fileErrors: {
    title: 'Diese Datei lässt sich nicht importieren',
    tooLarge:
      'Sie ist zu groß. Speichern Sie nur die Bestandsliste als Datei mit höchstens {{megabytes}} MB.',
    tooManyRows: 'Sie hat mehr als {{rowCount}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
    notUtf8:
      'Sie ist kein UTF-8-Text. Wählen Sie in Excel „Speichern unter“ und dann „CSV UTF-8“ oder „Excel-Arbeitsmappe (.xlsx)“.',
    invalidQuotes:
      'In Zeile {{line}} steht ein Anführungszeichen falsch. Korrigieren Sie die Zeile und versuchen Sie es erneut.',
    invalidWorkbook:
      'Sie ist beschädigt oder keine Excel-Arbeitsmappe. Speichern Sie sie erneut als .xlsx oder „CSV UTF-8“.',
    empty: 'Sie enthält keine Trommeln. Nötig sind eine Kopfzeile und dann eine Zeile je Trommel.',
    readFailed:
      'Sie ließ sich nicht öffnen. Speichern Sie eine Kopie auf diesem Gerät und versuchen Sie es erneut.',
  },
};
