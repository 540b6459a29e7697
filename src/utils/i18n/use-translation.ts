import type { TFunction } from 'i18next';
import { createContext } from 'react';

import { useRequiredContext } from '@/utils/required-context';

export const TranslationContext = createContext<{ t: TFunction } | null>(null);

/** react-i18next's hook copies the i18next instance on each mount, which is too slow for list rows. */
export function useTranslation(): { t: TFunction } {
  return useRequiredContext(TranslationContext, 'TranslationContext');
}
