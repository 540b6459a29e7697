import type { Translation } from '../../catalog';
import type { calculator as english } from '../en/calculator';

export const calculator: Translation<typeof english> = {
  title: 'Calculateur',
  disclaimer: 'La longueur réelle dépend de l’enroulement.',
  readingDisclaimer: 'Ne vaut que par les valeurs saisies.',
  saveAsReel: 'Enregistrer le touret',
};
