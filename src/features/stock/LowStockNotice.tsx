import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';

import { useLowCableTypes } from './use-low-stock';

/** A link to Stock, shown only while a cable type is under its minimum. */
export function LowStockNotice(): ReactNode {
  const { t } = useTranslation();
  const lowTypes = useLowCableTypes();
  const [firstType] = lowTypes;
  if (!firstType) return null;
  return (
    <ListRow
      isDanger
      icon={TriangleAlert}
      title={t('stock.low.notice', { count: lowTypes.length, cableType: firstType.cableType })}
      onPress={() => router.navigate('/stock')}
    />
  );
}
