import type { Translation } from '../../catalog';
import type { templates as english } from '../en/templates';

export const templates: Translation<typeof english> = {
  title: 'Modèles',
  apply: 'Appliquer un modèle',
  applyShort: 'Modèle',
  create: 'Nouveau modèle',
  edit: 'Modifier le modèle',
  name: 'Nom',
  nameRequired: 'Saisissez un nom',
  empty: {
    title: 'Aucun modèle',
    message:
      'Un modèle retient le fût, la largeur et le câble d’un touret courant : une seule mesure suffit alors.',
  },
  flangeHint: 'Le diamètre de joue est facultatif. Il permet de mesurer depuis le bord.',
  deleteNamed: 'Supprimer {{name}}',
  deleteTitle: 'Supprimer {{name}} ?',
  deleteMessage: 'Les tourets créés avec ce modèle gardent leurs valeurs.',
  missing: 'Ce modèle n’existe plus',
};
