import type { Translation } from '../../catalog';
import type { legal as english } from '../en/legal';

export const legal: Translation<typeof english> = {
  seeAlso: 'Siehe auch',
  privacy: {
    title: 'Datenschutz',
    summary:
      'Ihre Daten bleiben auf diesem Gerät. Es gibt kein Konto, keinen Server, keine Werbung und kein Tracking.',
    sections: {
      storage: {
        title: 'Was gespeichert wird',
        body: 'Cabletally speichert Ihre Trommeln, Fotos, den Verlauf, Vorlagen, Aufträge, Einstellungen und den Abo-Status im eigenen Speicher auf diesem Gerät. Nichts davon wird versendet.',
      },
      photos: {
        title: 'Kamera und Fotos',
        body: 'Die Kamera öffnet sich nur, wenn Sie eine Trommel fotografieren. Aus Ihrer Mediathek erhält die App nur das gewählte Foto. Sie speichert eine verkleinerte Kopie ohne Aufnahmeort.',
      },
      files: {
        title: 'Geteilte Dateien',
        body: 'Eine Sicherung oder Tabelle verlässt das Gerät nur, wenn Sie sie teilen, und geht an das Ziel Ihrer Wahl. Die Dateien sind nicht verschlüsselt: Wer eine hat, kann sie lesen.',
      },
      deviceBackup: {
        title: 'Backups des Geräts',
        body: 'Auf iPhone und iPad enthält das Backup des Geräts, in iCloud oder auf einem Computer, die Daten der App. Unter Android ist die App vom Cloud-Backup ausgenommen; ein direkter Umzug auf ein neues Telefon kann ihre Daten aber kopieren.',
      },
      purchases: {
        title: 'Käufe',
        body: 'Die Zahlung läuft über den App Store oder Google Play, nach deren Regeln zum Datenschutz. Die App fragt dort nur die Angebote und Ihr Abo ab und sieht Ihre Zahlungsdaten nie.',
      },
      deletion: {
        title: 'Daten löschen',
        body: 'Die Buchungen einer gelöschten Trommel bleiben im Verlauf, und eine Wiederherstellung bewahrt die ersetzten Daten auf. Mit der App wird alles vom Gerät gelöscht. Sichern Sie vorher, was Sie behalten möchten.',
      },
    },
  },
  terms: {
    title: 'Nutzungsbedingungen',
    summary:
      'Cabletally hilft Ihnen, die Restlänge einzuschätzen. Prüfen Sie die Länge selbst, wenn ein Kabelzug davon abhängt.',
    sections: {
      estimates: {
        title: 'Schätzungen',
        body: 'Berechnete Längen, ihre Spannen und Schnittpläne beruhen auf Ihren Maßen und auf der Wicklung. Sie sind keine geeichten Messungen, und die echte Länge kann außerhalb der Spanne liegen.',
      },
      subscription: {
        title: 'Premium',
        body: 'Premium ist ein Jahres- oder Monatsabo. Ihr Konto im App Store oder bei Google Play wird mit dem vor dem Kauf gezeigten Preis belastet. Das Abo verlängert sich automatisch und ein Gratistest wird kostenpflichtig, wenn Sie nicht spätestens 24 Stunden vor Ablauf kündigen.',
      },
      cancellation: {
        title: 'Kündigung',
        body: 'Kündigen oder wechseln Sie das Abo in Ihrem Store-Konto, das Sie über die Einstellungen erreichen. Das Löschen der App beendet es nicht. Erstattungen regelt der Store nach seinen Bedingungen.',
      },
      expiry: {
        title: 'Wenn Premium endet',
        body: 'Nichts wird gelöscht. Sie können weiter rechnen, Trommeln und Verlauf ansehen, exportieren, sichern und wiederherstellen. Ist der Store nicht erreichbar, läuft Premium 7 Tage über das letzte bekannte Ende hinaus.',
      },
      data: {
        title: 'Ihre Daten',
        body: 'Was Sie eingeben, gehört Ihnen. Niemand bewahrt eine Kopie für Sie auf. Nach dem Verlust des Geräts hilft nur Ihre eigene Sicherung.',
      },
      licence: {
        title: 'Lizenz',
        body: 'Es gelten die üblichen Lizenzbedingungen des Stores, aus dem Sie die App bezogen haben. Ihre gesetzlichen Rechte bleiben unberührt.',
      },
    },
  },
};
