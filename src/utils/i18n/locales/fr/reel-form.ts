import type { Translation } from '../../catalog';
import type { reelForm as english } from '../en/reel-form';

export const reelForm: Translation<typeof english> = {
  newTitle: 'Nouveau touret',
  editTitle: 'Modifier le touret',
  nameRequired: 'Saisissez un nom',
  length: 'Longueur',
  dimensions: 'Dimensions',
  sources: {
    dimensions: 'À mesurer',
    known: 'Connue',
  },
  calibrate: 'Étalonner avec une longueur connue',
  calibrateHint: 'Pour un touret neuf avec son étiquette',
  endsCalibration: 'Cette modification annule l’étalonnage.',
  keepLength: 'Garder {{length}}',
  useEstimate: 'Estimer à {{length}}',
  lengthStays:
    'La longueur reste de {{length}}. Une nouvelle estimation demande toutes les dimensions et le diamètre extérieur actuel.',
  photo: {
    take: 'Prendre une photo',
    choose: 'Choisir une photo',
    remove: 'Retirer la photo',
    denied: 'Accès aux photos refusé — activez-le dans les réglages du système',
    failed: 'La photo n’a pas pu être ajoutée. Réessayez.',
  },
};
