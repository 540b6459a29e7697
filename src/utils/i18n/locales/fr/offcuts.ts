import type { Translation } from '../../catalog';
import type { offcuts as english } from '../en/offcuts';

export const offcuts: Translation<typeof english> = {
  return: 'Rendre une chute',
  editTitle: 'Modifier le retour',
  length: 'Longueur rendue',
  preview: 'Le prélèvement compte {{billed}} sur {{used}}',
  hint: 'La chute devient un touret à part.',
  tooLong: 'Vous pouvez rendre au plus {{length}} de ce prélèvement',
  useTooShort: '{{length}} ont été rendus : le prélèvement ne peut pas être plus court',
  notRemovable: 'Pour retirer ce prélèvement, annulez d’abord ses retours.',
  reelName: 'Chute de {{name}}',
  returnedAs: '{{length}} rendus : touret {{number}}',
  returned: '{{length}} rendus',
  entry: 'Chute rendue',
  undo: {
    action: 'Annuler le retour de {{length}}',
    question: 'Annuler ce retour ?',
    message: 'Les {{length}} comptent de nouveau comme prélevés.',
    reel: {
      unused: 'Le touret {{number}} est supprimé.',
      used: 'Le touret {{number}} reste, car du câble y a été prélevé.',
      deleted: 'Le touret {{number}} est déjà supprimé.',
    },
  },
};
