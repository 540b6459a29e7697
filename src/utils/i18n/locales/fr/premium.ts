import type { Translation } from '../../catalog';
import type { premium as english } from '../en/premium';

export const premium: Translation<typeof english> = {
  locked: {
    title: 'Cette fonction nécessite Premium',
    message: 'Vos tourets et leur historique restent consultables.',
    action: 'Voir les offres',
  },
};
