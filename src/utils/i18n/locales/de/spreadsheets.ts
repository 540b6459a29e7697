import type { Translation } from '../../catalog';
import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: Translation<typeof english> = {
  title: 'Tabellen',
  yes: 'Ja',
  no: 'Nein',
  fields: {
    name: 'Name',
    reference: 'Referenz',
    cableType: 'Kabeltyp',
    location: 'Lagerort',
    length: 'Länge',
    totalLength: 'Länge aller Trommeln',
    used: 'Verbrauch',
    count: 'Anzahl Trommeln',
    innerMark: 'Innere Markierung',
    outerMark: 'Äußere Markierung',
    unit: 'Einheit',
    cores: 'Adern',
    size: 'Querschnitt',
    color: 'Farbe',
    note: 'Notiz',
    date: 'Datum der Zeile',
    marginBelow: 'Toleranz nach unten',
    marginAbove: 'Toleranz nach oben',
    marginBasis: 'Toleranzen gelten für',
    archived: 'Archiviert',
    id: 'Cabletally-ID',
  },
  headers: {
    updatedAt: 'Zuletzt geändert',
    number: 'Nummer',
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
    movedFrom: 'Umgelagert von',
    movedTo: 'Umgelagert nach',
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
    pastUses_one:
      'Diese Datei ändert den Kabeltyp einer Trommel mit {{count}} Entnahme. Soll sie zum neuen Typ zählen?',
    pastUses_other:
      '{{count}} Entnahmen stammen von Trommeln, deren Kabeltyp diese Datei ändert. Sollen sie zum neuen Typ zählen?',
    saving: 'Trommeln werden gespeichert',
    done: 'Import abgeschlossen',
    showReels: 'Trommeln ansehen',
    undo: 'Import rückgängig machen',
    undoEarlier: 'Einen Import rückgängig machen',
    reelCount_one: '{{count}} Trommel',
    reelCount_other: '{{count}} Trommeln',
    guide: {
      columns: {
        title: 'Spalten frei wählbar',
        text: 'Eine Zeile braucht eine Länge oder zwei Metermarkierungen sowie Name, Kabeltyp oder Referenz. Die Reihenfolge der Spalten ist beliebig.',
      },
      savedReels: {
        title: 'Ihre Längen bleiben erhalten',
        text: 'Eine vorhandene Trommel ändert sich nur, wo ein Häkchen steht, und der ganze Import lässt sich rückgängig machen.',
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
    summary: 'Länge: {{source}}',
    worksheetName: 'Name des Tabellenblatts',
    showAll: 'Weitere Felder',
    missing: {
      name: 'Um Trommeln anzulegen, wählen Sie die Spalte mit den Namen.',
      length: 'Um Trommeln anzulegen, wählen Sie die Spalte mit den Längen.',
    },
  },
  lengthQuestion: 'Was ist die Restlänge je Trommel?',
  nameMatches: {
    question: 'Dieselben Trommeln oder eine neue Lieferung?',
    hint_one: '{{count}} Trommel in der Datei heißt wie eine vorhandene: {{names}}',
    hint_other: '{{count}} Trommeln in der Datei heißen wie vorhandene: {{names}}',
    sameReels: 'Dieselben Trommeln',
    newDelivery: 'Neue Lieferung',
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
  omissions: {
    worksheets: 'Ausgelassene Tabellenblätter: {{names}}',
    columns: 'Ausgelassene Spalten: {{names}}',
    colors: 'Ausgelassene unbekannte Farben: {{names}}',
    totalRows_one: '{{count}} Summenzeile ausgelassen',
    totalRows_other: '{{count}} Summenzeilen ausgelassen',
    zeroCountRows_one: '{{count}} Zeile mit 0 Trommeln ausgelassen',
    zeroCountRows_other: '{{count}} Zeilen mit 0 Trommeln ausgelassen',
    longNotes_one: '{{count}} Notiz auf {{limit}} Zeichen gekürzt',
    longNotes_other: '{{count}} Notizen auf {{limit}} Zeichen gekürzt',
    changes_one: '{{count}} Änderung ohne Häkchen ausgelassen',
    changes_other: '{{count}} Änderungen ohne Häkchen ausgelassen',
  },
  preview: {
    title: 'Vorschau',
    worksheets: 'Tabellenblätter',
    tableFromLine: '{{name}}, ab Zeile {{line}}',
    upToDate: 'Ihre Trommeln stimmen bereits mit dieser Datei überein.',
    noChanges: 'Nichts zu ändern',
    awaitingAnswer: 'Beantworten Sie die Frage, um die Zeilen zu sehen',
    sections: {
      problems: 'Ausgelassene Zeilen',
      lengthChanges: 'Abweichende Längen',
      detailChanges: 'Geänderte Angaben',
      outdatedChanges: 'Vielleicht veraltet',
      additions: 'Neue Trommeln',
    },
    line: 'Zeile {{line}}',
    worksheetLine: 'Zeile {{line}} ({{worksheet}})',
    reelNumber: 'Nr. {{number}}',
    estimate: 'Schätzung',
    valueSet: '{{field}}: {{imported}}',
    valueChanged: '{{field}}: {{imported}} (bisher {{saved}})',
    lengthDifference: 'Jetzt {{saved}}, in der Datei {{imported}}',
    lengthHint:
      'Mit Häkchen wird die Trommel auf die Länge der Datei korrigiert. Eine alte Datei kann inzwischen entnommenes Kabel enthalten.',
    outdatedHint:
      'Diese Trommeln wurden vielleicht inzwischen in der App geändert. Wählen Sie nur, was Sie übernehmen möchten.',
    selectAll: 'Alle auswählen',
    deselectAll: 'Auswahl aufheben',
  },
  rowProblems: {
    notNumber: '{{field}}: „{{text}}“ ist keine Länge. Bitte nur die Zahl eintragen.',
    twoNumbers: '{{field}}: „{{text}}“ ist keine einzelne Länge. Tragen Sie nur den Rest ein.',
    unknownUnit: '{{field}}: „{{text}}“ ist keine Längeneinheit.',
    invalidCount: '{{field}}: „{{text}}“ muss eine ganze Zahl bis {{limit}} sein.',
    tooManyReels:
      'Die Datei hat mehr als {{limit}} Trommeln. Importieren Sie diese Zeile aus einer weiteren Datei.',
    mergedLength:
      'Die Länge ist mit der Zeile darüber verbunden. Falls dies eine weitere Trommel ist, geben Sie ihr eine eigene Länge.',
    usedTooLong: 'Der Verbrauch ist größer als die Länge der Trommel. Prüfen Sie beide Werte.',
    markRollover:
      'Die Markierung kann auf diesem Kabel wieder bei 0 begonnen haben. Ergänzen Sie die Länge in einer eigenen Spalte.',
    date: '{{field}}: „{{text}}“ sieht wie ein Datum aus. Ändern Sie das Zellformat und geben Sie den Wert neu ein.',
    outOfRange: '{{field}}: „{{text}}“ muss zwischen 0 und {{maxLength}} {{unit}} liegen.',
    ambiguous: '{{field}}: „{{text}}“ kann ein Dezimal- oder ein Tausenderzeichen enthalten.',
    tooLong: '{{field}} hat mehr als {{limit}} Zeichen.',
    missingValue: '{{field}} fehlt, ist für eine neue Trommel aber nötig.',
    extraCells:
      'Diese Zeile hat mehr Zellen als die Kopfzeile. Setzen Sie Werte mit Komma oder Semikolon in Anführungszeichen.',
    possibleTotal:
      'Das sieht wie eine Summe aus. Falls es eine Trommel ist, ergänzen Sie Referenz und Kabeltyp.',
    sameReel: 'Eine andere Zeile hat dieselbe ID: {{otherRow}}.',
    deletedReel:
      'Diese Trommel wurde in der App gelöscht. Entfernen Sie ihre ID, um sie erneut hinzuzufügen.',
    referenceConflict:
      'Diese ID gehört zur Trommel mit der Referenz {{savedReference}}. Löschen Sie die ID für eine neue Trommel oder ändern Sie die Referenz in der App.',
  },
  fileErrors: {
    title: 'Diese Datei lässt sich nicht importieren',
    tooLarge:
      'Sie ist zu groß. Speichern Sie nur die Liste als Datei mit höchstens {{megabytes}} MB.',
    tooManyRows: 'Sie hat mehr als {{rowCount}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
    tooManyColumns:
      'Zeile {{line}} hat einen Wert hinter Spalte ZZ. Speichern Sie nur die Liste in einer neuen Datei.',
    lineTooLong:
      'Zeile {{line}} ist zu lang oder enthält ein Anführungszeichen, das nie geschlossen wird. Korrigieren Sie die Zeile und versuchen Sie es erneut.',
    unsupportedFormat:
      'Sie ist keine CSV- oder .xlsx-Datei oder hat ein Kennwort. Speichern Sie sie in Ihrer Tabellenkalkulation als „Excel-Arbeitsmappe (.xlsx)“ oder CSV.',
    invalidQuotes:
      'In Zeile {{line}} steht ein Anführungszeichen falsch. Korrigieren Sie die Zeile und versuchen Sie es erneut.',
    invalidWorkbook:
      'Sie ist beschädigt oder keine Excel-Arbeitsmappe. Speichern Sie sie erneut als .xlsx oder CSV.',
    empty:
      'Sie enthält keine Trommeln oder Strecken. Nötig sind eine Kopfzeile und dann je eine Zeile.',
    readFailed:
      'Sie ließ sich nicht öffnen. Speichern Sie eine Kopie auf diesem Gerät und versuchen Sie es erneut.',
  },
};
