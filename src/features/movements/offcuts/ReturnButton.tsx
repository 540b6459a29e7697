import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useShowSheet } from '@/components/overlays/SheetHost';

import { ReturnSheet, type ReturnSheetProps } from './ReturnSheet';

export function ReturnButton(props: Omit<ReturnSheetProps, 'onClosed'>): ReactNode {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  return (
    <Button
      icon={Undo}
      label={t('offcuts.return')}
      onPress={() => showSheet((onClosed) => <ReturnSheet {...props} onClosed={onClosed} />)}
    />
  );
}
