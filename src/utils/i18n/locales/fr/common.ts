import type { Translation } from '../../catalog';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {
  appName: 'Cabletally',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  confirm: 'Valider',
  save: 'Enregistrer',
  delete: 'Supprimer',
  edit: 'Modifier',
  undo: 'Annuler',
  dismiss: 'Fermer le message',
  retry: 'Réessayer',
  search: 'Rechercher',
  clearSearch: 'Effacer la recherche',
  noMatches: 'Aucun résultat',
  loading: 'Chargement',
  noResult: 'Pas encore de résultat',
  locked: 'Nécessite Premium',
  saveToFolder: 'Enregistrer dans un dossier',
  savedToFolder: 'Enregistré dans le dossier',
  saveFailed: 'Enregistrement impossible, réessayez',
  loadFailed: 'Chargement impossible',
  discard: {
    title: 'Abandonner la saisie ?',
    message: 'Elle n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  keypad: {
    label: 'Pavé numérique',
    backspace: 'Effacer',
    hide: 'Masquer le pavé',
    next: 'Suivant',
    fraction: 'Fraction',
    digits: 'Chiffres',
  },
  number: {
    invalid: 'Saisissez un nombre, par exemple {{example}}',
    ambiguous: 'Voulez-vous dire {{grouped}} ou {{decimal}} ?',
    required: 'Saisissez une valeur',
    notPositive: 'Doit être supérieur à 0',
    tooLarge: 'Ne doit pas dépasser {{maximum}}',
  },
  unitNames: {
    mm: 'millimètres',
    cm: 'centimètres',
    m: 'mètres',
    in: 'pouces',
    ft: 'pieds',
  },
  database: {
    failedTitle: 'Impossible d’ouvrir vos tourets',
    failedMessage:
      'Rien n’a été modifié ni supprimé. Fermez toute autre copie de Cabletally, vérifiez l’espace libre de l’appareil, puis réessayez.',
    migrationTitle: 'Finalisation de la mise à jour',
    migrationMessage:
      'Cela n’arrive qu’une fois. Vos tourets et leur historique sont conservés, même si vous fermez l’application.',
    migrationProgress: 'Mise à jour de l’historique',
    newerTitle: 'Mettez Cabletally à jour',
    newerMessage:
      'Vos tourets ont été enregistrés par une version plus récente. Ils sont intacts et s’ouvriront après la mise à jour.',
  },
  crash: {
    title: 'Une erreur est survenue',
    message: 'Tout ce que vous avez enregistré est intact.',
  },
  notFound: {
    title: 'Page introuvable',
    message: 'Ce lien ne mène nulle part dans Cabletally.',
    action: 'Aller à l’accueil',
  },
};
