import type { Translation } from '../../catalog';
import type { calculator as english } from '../en/calculator';

export const calculator: Translation<typeof english> = {
  title: 'Calculateur',
  disclaimer: 'La longueur réelle dépend de l’enroulement.',
  readingDisclaimer: 'Ne vaut que par les valeurs saisies.',
  useImperial: 'Passer en pieds et pouces',
  keepMetric: 'Garder les unités métriques',
  saveAsReel: 'Enregistrer le touret',
};
