import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ReturnSheet, type ReturnSheetProps } from './ReturnSheet';

export function ReturnButton(props: Omit<ReturnSheetProps, 'onClosed'>): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  return (
    <Button
      icon="undo-2"
      label={t('offcuts.return')}
      onPress={() => showSheet((onClosed) => <ReturnSheet {...props} onClosed={onClosed} />)}
    />
  );
}
