import type { Translation } from '../../catalog';
import type { reelForm as english } from '../en/reel-form';

export const reelForm: Translation<typeof english> = {
  newTitle: 'Nouveau touret',
  editTitle: 'Modifier le touret',
  nameRequired: 'Saisissez un nom ou un type de câble',
  length: 'Longueur',
  dimensions: 'Dimensions',
  sources: {
    dimensions: 'À mesurer',
    known: 'Connue',
  },
  calibrate: 'Étalonner avec une longueur connue',
  calibrateHint: 'Pour un touret neuf avec son étiquette',
  endsCalibration: 'Cette modification annule l’étalonnage.',
  lengthStays: 'La longueur reste de {{length}}, car elle ne vient pas de ces dimensions.',
  similarTypes:
    'Est-ce l’un de vos types de câble\u00a0? Choisissez-le pour ne pas scinder le stock.',
  recalculate: {
    title: 'Recalculer la longueur\u00a0?',
    redo: 'Le recalcul refait la dernière mesure avec les nouvelles valeurs et en retire les prélèvements faits depuis.',
    remeasure:
      'Le recalcul compte comme une mesure faite maintenant\u00a0: aucun prélèvement n’en est retiré.',
    yes: 'Recalculer à {{length}}',
    no: 'Garder {{length}}',
  },
  pastUses: {
    title: 'Et les prélèvements passés\u00a0?',
    message_one:
      '{{count}} prélèvement de ce touret est enregistré en {{before}}. Doit-il compter en {{after}}\u00a0?',
    message_other:
      '{{count}} prélèvements de ce touret sont enregistrés en {{before}}. Doivent-ils compter en {{after}}\u00a0?',
    noType: '«\u00a0Sans type de câble\u00a0»',
    yes: 'Les modifier aussi',
    no: 'Seulement à partir de maintenant',
  },
  photo: {
    take: 'Prendre une photo',
    choose: 'Choisir une photo',
    remove: 'Retirer la photo',
    denied: 'Accès aux photos refusé — activez-le dans les réglages du système',
    failed: 'La photo n’a pas pu être ajoutée. Réessayez.',
  },
  noColor: 'Sans couleur',
  count: {
    label: 'Combien',
    decrease: 'Un touret de moins',
    increase: 'Un touret de plus',
    invalid: 'Saisissez un entier de 1 à {{maximum}}',
    hint: 'Chaque touret reçoit son numéro.',
    referenceHint: 'Chaque touret reçoit son numéro. Seul le premier reçoit la référence.',
    done: '{{reelCount}} tourets ajoutés, numéros {{numbers}}',
  },
};
