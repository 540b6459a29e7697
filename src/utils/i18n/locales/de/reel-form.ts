import type { Translation } from '../../catalog';
import type { reelForm as english } from '../en/reel-form';

export const reelForm: Translation<typeof english> = {
  newTitle: 'Neue Trommel',
  editTitle: 'Trommel bearbeiten',
  nameRequired: 'Geben Sie einen Namen ein',
  length: 'Länge',
  dimensions: 'Maße',
  sources: {
    dimensions: 'Messen',
    known: 'Bekannt',
  },
  calibrate: 'Mit bekannter Länge kalibrieren',
  calibrateHint: 'Für eine neue Trommel mit Etikett',
  endsCalibration: 'Diese Änderung beendet die Kalibrierung.',
  keepLength: '{{length}} behalten',
  useEstimate: 'Schätzung {{length}}',
  lengthStays:
    'Die Länge bleibt {{length}}. Eine neue Schätzung braucht alle Maße und den heutigen Außendurchmesser.',
  photo: {
    take: 'Foto machen',
    choose: 'Foto wählen',
    remove: 'Foto entfernen',
    denied: 'Fotozugriff verweigert — in den Systemeinstellungen erlauben',
    failed: 'Das Foto konnte nicht hinzugefügt werden. Bitte erneut versuchen.',
  },
};
