import type { Translation } from '../../catalog';
import type { backup as english } from '../en/backup';

export const backup: Translation<typeof english> = {
  title: 'Sauvegarde',
  contents: {
    reels_one: 'touret',
    reels_other: 'tourets',
    movements_one: 'mouvement',
    movements_other: 'mouvements',
    templates_one: 'modèle',
    templates_other: 'modèles',
    photos_one: 'photo',
    photos_other: 'photos',
  },
  backUp: {
    never: 'Aucune sauvegarde',
    lastRestore: 'Dernière restauration le {{date}}',
    last: 'Dernière sauvegarde le {{date}}',
    description: 'Un seul fichier contient tout. Gardez-le ailleurs que sur cet appareil.',
    action: 'Sauvegarder',
    done: 'Sauvegarde créée. Vérifiez qu’elle est bien arrivée à destination.',
    doneWithoutPhotos_one:
      'Sauvegarde créée, sans {{count}} photo qui n’est plus sur cet appareil.',
    doneWithoutPhotos_other:
      'Sauvegarde créée, sans {{count}} photos qui ne sont plus sur cet appareil.',
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    description: 'Vous voyez le contenu du fichier avant tout remplacement.',
    action: 'Restaurer un fichier',
    question: 'Restaurer\u00a0?',
    source: 'Sauvegarde du {{date}}',
    done: 'Sauvegarde restaurée.',
  },
  takeBack: {
    description: 'Ce que la dernière restauration a remplacé est conservé sur cet appareil.',
    action: 'Annuler la restauration',
    question: 'Annuler la restauration\u00a0?',
    source: 'Données remplacées le {{date}}',
    done: 'Restauration annulée.',
  },
  preview: {
    replaced: 'Remplace, sur cet appareil',
    explanation:
      'Les réglages, les stocks minimums et les chantiers sont aussi remplacés. Tout est conservé pour pouvoir revenir en arrière.',
    snapshotLoss: 'Les données remplacées le {{date}} ne seront plus conservées.',
  },
  phases: {
    writing: 'Sauvegarde en cours',
    checking: 'Vérification du fichier',
    restoring: 'Restauration en cours',
  },
  wait: 'Attendez la fin de l’opération',
  unchanged: 'Rien n’a été modifié.',
  restoreErrors: {
    foreign:
      'Ce fichier n’est pas une sauvegarde Cabletally. Choisissez un fichier zip créé avec Sauvegarder.',
    truncated:
      'Cette sauvegarde est incomplète\u00a0: il en manque la fin. Copiez-la ou téléchargez-la à nouveau.',
    corrupt: 'Cette sauvegarde est endommagée. Copiez-la à nouveau ou choisissez-en une autre.',
    newer:
      'Cette sauvegarde vient d’une version plus récente de Cabletally. Mettez d’abord l’application à jour.',
    tooLarge: 'Cette sauvegarde, ou ce qu’elle remplacerait, dépasse la limite de 2\u00a0Go.',
    invalidData:
      'Cette sauvegarde contient des valeurs impossibles ou des longueurs qui diffèrent de leur historique.',
    storage: 'Restauration impossible. Vérifiez l’espace libre de l’appareil, puis réessayez.',
  },
  backUpErrors: {
    tooLarge:
      'Aucune sauvegarde créée\u00a0: vos données dépassent la limite de 2\u00a0Go. Supprimez des photos.',
    invalidData:
      'Aucune sauvegarde créée\u00a0: des données sont endommagées. Exportez vos tourets et mouvements vers un tableur pour en garder une copie.',
    storage: 'Aucune sauvegarde créée. Vérifiez l’espace libre de l’appareil, puis réessayez.',
  },
};
