import type { Translation } from '../../catalog';
import type { reports as english } from '../en/reports';

export const reports: Translation<typeof english> = {
  share: 'Teilen',
  preparing: 'PDF wird erstellt',
  failed: 'PDF nicht erstellt, bitte erneut versuchen',
  page: 'Seite {{page}} von {{pageCount}}',
  total: 'Gesamt',
  estimate: 'Schätzung',
  estimateNote:
    'Eine Schätzung wird aus den Maßen der Trommel berechnet. Wicklung, Windungsabstand und Unregelmäßigkeiten können die echte Länge verändern.',
  reelNumber: 'Trommel Nr.',
  kinds: {
    usage: {
      title: 'Verbrauchsbericht',
      fileName: 'verbrauch',
    },
    cutList: {
      title: 'Schnittliste',
      fileName: 'schnittliste',
    },
    reel: {
      title: 'Trommelbericht',
      fileName: 'trommel',
    },
    count: {
      title: 'Inventur',
      fileName: 'inventur',
    },
    labels: {
      title: 'Etiketten',
      fileName: 'etiketten',
    },
  },
  reel: {
    reportHint: 'PDF mit Länge, Foto und Verlauf',
    label: 'Etikett',
    labelHint: 'PDF mit Nummer und QR-Code',
    reference: 'Ref. {{reference}}',
    left: 'Restlänge',
    estimateLeft: 'Restlänge (Schätzung)',
    ofFull: 'von {{length}}',
    estimatedOn: 'Zuletzt gemessen',
    setOn: 'Länge zuletzt festgelegt',
    dimensions: 'Maße',
    history: 'Verlauf',
  },
  totalsByType: 'Summen je Kabeltyp',
  count: {
    expected: 'Soll',
    found: 'Ist',
    difference: 'Differenz',
    foundReels: 'Gefundene Trommeln',
    missingReels: 'Fehlende Trommeln',
  },
  job: {
    usageHint: 'PDF mit Summen und jeder Entnahme',
    cutListHint: 'PDF mit allen Strecken und dem Bestellbedarf',
    csv: 'Tabelle',
    csvHint: 'CSV mit den Summen je Kabeltyp',
    uses: 'Alle Entnahmen',
    run: 'Strecke',
    runs: 'Strecken',
    longest: 'Längste Strecke',
    missing: 'Fehlmenge',
    estimatedReel: 'Länge ist geschätzt',
  },
};
