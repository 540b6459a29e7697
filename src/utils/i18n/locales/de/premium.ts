import type { Translation } from '../../catalog';
import type { premium as english } from '../en/premium';

export const premium: Translation<typeof english> = {
  locked: {
    title: 'Dafür ist Premium nötig',
    message: 'Ihre Trommeln und deren Verlauf bleiben einsehbar.',
    action: 'Abos ansehen',
  },
};
