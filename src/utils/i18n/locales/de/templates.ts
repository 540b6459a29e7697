import type { Translation } from '../../catalog';
import type { templates as english } from '../en/templates';

export const templates: Translation<typeof english> = {
  title: 'Vorlagen',
  apply: 'Vorlage anwenden',
  applyShort: 'Vorlage',
  create: 'Neue Vorlage',
  edit: 'Vorlage bearbeiten',
  name: 'Name',
  nameRequired: 'Geben Sie einen Namen ein',
  empty: {
    title: 'Keine Vorlagen',
    message:
      'Eine Vorlage enthält Kern, Breite und Kabel einer häufigen Trommel, sodass eine Messung genügt.',
  },
  flangeHint: 'Der Flanschdurchmesser ist optional. Damit lässt sich vom Rand aus messen.',
  deleteNamed: 'Löschen: {{name}}',
  deleteTitle: '{{name}} löschen?',
  deleteMessage: 'Trommeln aus dieser Vorlage behalten ihre Werte.',
  missing: 'Diese Vorlage gibt es nicht mehr',
};
