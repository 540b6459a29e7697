import type { Translation } from '../../catalog';
import type { backup as english } from '../en/backup';

export const backup: Translation<typeof english> = {
  title: 'Sicherung',
  contents: {
    reels_one: 'Trommel',
    reels_other: 'Trommeln',
    movements_one: 'Buchung',
    movements_other: 'Buchungen',
    templates_one: 'Vorlage',
    templates_other: 'Vorlagen',
    photos_one: 'Foto',
    photos_other: 'Fotos',
  },
  backUp: {
    never: 'Noch keine Sicherung',
    lastRestore: 'Zuletzt eingespielt am {{date}}',
    last: 'Letzte Sicherung am {{date}}',
    description: 'Eine Datei enthält alles. Bewahren Sie sie außerhalb dieses Geräts auf.',
    action: 'Sichern',
    done: 'Sicherung erstellt. Prüfen Sie, ob sie am Ziel angekommen ist.',
    doneWithoutPhotos_one:
      'Sicherung erstellt, ohne {{count}} Foto, das nicht mehr auf diesem Gerät ist.',
    doneWithoutPhotos_other:
      'Sicherung erstellt, ohne {{count}} Fotos, die nicht mehr auf diesem Gerät sind.',
  },
  restore: {
    title: 'Sicherung einspielen',
    description: 'Sie sehen den Inhalt der Datei, bevor etwas ersetzt wird.',
    action: 'Aus Datei einspielen',
    question: 'Sicherung einspielen?',
    source: 'Sicherung vom {{date}}',
    done: 'Sicherung eingespielt.',
  },
  takeBack: {
    description: 'Was beim letzten Einspielen ersetzt wurde, bleibt auf diesem Gerät erhalten.',
    action: 'Daten zurückholen',
    question: 'Daten zurückholen?',
    source: 'Am {{date}} ersetzte Daten',
    done: 'Daten zurückgeholt.',
  },
  preview: {
    replaced: 'Ersetzt auf diesem Gerät',
    explanation:
      'Auch Einstellungen, Mindestbestände und Aufträge werden ersetzt. Der bisherige Stand lässt sich wiederherstellen.',
    snapshotLoss: 'Die am {{date}} ersetzten Daten werden nicht länger aufbewahrt.',
  },
  phases: {
    writing: 'Sicherung läuft',
    checking: 'Datei wird geprüft',
    restoring: 'Daten werden eingespielt',
  },
  wait: 'Warten Sie, bis der Vorgang beendet ist',
  unchanged: 'Es wurde nichts geändert.',
  restoreErrors: {
    foreign:
      'Diese Datei ist keine Cabletally-Sicherung. Wählen Sie eine mit „Sichern“ erstellte Zip-Datei.',
    truncated:
      'Diese Sicherung ist unvollständig: Ihr Ende fehlt. Kopieren oder laden Sie sie erneut.',
    corrupt: 'Diese Sicherung ist beschädigt. Kopieren Sie sie erneut oder wählen Sie eine andere.',
    newer:
      'Diese Sicherung stammt aus einer neueren Version von Cabletally. Aktualisieren Sie zuerst die App.',
    tooLarge: 'Diese Sicherung oder die zu ersetzenden Daten überschreiten die Grenze von 2 GB.',
    invalidData:
      'Diese Sicherung enthält unmögliche Werte oder Längen, die von ihrem Verlauf abweichen.',
    storage:
      'Einspielen nicht möglich. Prüfen Sie den freien Speicherplatz und versuchen Sie es erneut.',
  },
  backUpErrors: {
    tooLarge:
      'Keine Sicherung erstellt: Ihre Daten überschreiten die Grenze von 2 GB. Entfernen Sie einige Fotos.',
    invalidData:
      'Keine Sicherung erstellt: Gespeicherte Daten sind beschädigt. Exportieren Sie Trommeln und Buchungen als Tabellen, um eine Kopie zu behalten.',
    storage:
      'Keine Sicherung erstellt. Prüfen Sie den freien Speicherplatz und versuchen Sie es erneut.',
  },
};
