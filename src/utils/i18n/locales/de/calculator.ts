import type { Translation } from '../../catalog';
import type { calculator as english } from '../en/calculator';

export const calculator: Translation<typeof english> = {
  title: 'Rechner',
  disclaimer: 'Die echte Länge hängt von der Wicklung ab.',
  readingDisclaimer: 'Nur so genau wie die Eingaben.',
  useImperial: 'Fuß und Zoll verwenden',
  keepMetric: 'Metrische Einheiten behalten',
  saveAsReel: 'Als Trommel speichern',
};
