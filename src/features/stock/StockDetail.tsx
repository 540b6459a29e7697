import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListIcon from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { BigLength } from '@/components/display/BigLength';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import type { Name } from '@/features/catalog/names';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useLengthFormat } from '@/utils/i18n/length-format';

import type { EditedMinimum } from './MinimumSheet';
import type { CableTypeStock } from './stock-totals';
import { StockFacts } from './StockRow';
import { useStockDescription } from './use-stock-description';

interface StockDetailProps {
  stock: CableTypeStock;
  /** The active location filter. */
  locationId: number | null;
  onRename: (cableType: Name) => void;
  onEditMinimum: (minimum: EditedMinimum) => void;
}

interface StockDetailContentProps extends StockDetailProps {
  /** Runs an action that navigates or opens a sheet. */
  runAction: (action: () => void) => unknown;
}

function StockDetailContent({
  stock,
  locationId,
  onRename,
  onEditMinimum,
  runAction,
}: StockDetailContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { cableType, cableTypeId, minimum, groups } = stock;
  const { isLocked } = usePremiumGate();
  const hasReels = stock.reelCount > 0;

  function showReels(id: number | null): void {
    const params = id === null ? { cableTypeId } : { cableTypeId, locationId: id };
    runAction(() => router.navigate({ pathname: '/reels', params }));
  }

  return (
    <>
      <BigLength lengthMm={stock.totalMm} maxFontSize={64} align="left" />
      <StockFacts stock={stock} />
      {hasReels && (
        <Button
          variant="primary"
          icon={ListIcon}
          label={t('stock.actions.showReels')}
          onPress={() => showReels(locationId)}
        />
      )}
      {hasReels && cableType !== null && (
        <Button
          icon={ListChecks}
          label={t('stock.actions.planCuts')}
          onPress={() =>
            runAction(() => router.navigate({ pathname: '/cut-plan', params: { cableType } }))
          }
        />
      )}
      {cableType !== null && (
        <Button
          icon={BellRing}
          label={
            minimum
              ? t('stock.minimum.value', { minimum: formatLength(minimum.minimumMm) })
              : t('stock.actions.setMinimum')
          }
          onPress={() =>
            runAction(() => onEditMinimum({ cableType, minimumMm: minimum?.minimumMm ?? null }))
          }
        />
      )}
      {cableType !== null && (
        <Button
          icon={Pencil}
          label={t('names.rename')}
          isLocked={isLocked}
          onPress={() => runAction(() => onRename({ id: cableTypeId, name: cableType }))}
        />
      )}
      {locationId === null && groups.some(({ location }) => location !== null) && (
        <Section title={t('stock.byLocation')}>
          {groups.map((group) => (
            <ListRow
              key={group.locationId}
              icon={MapPin}
              title={group.location ?? t('stock.noLocation')}
              subtitle={`${formatLength(group.totalMm)} · ${t('stock.reelCount', { count: group.reelCount })}`}
              onPress={() => showReels(group.locationId)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

/** A cable type's total, actions and locations, in the pane beside the list. */
export function StockDetailPane(props: StockDetailProps): ReactNode {
  const { name } = useStockDescription(props.stock);
  return (
    <Card>
      <Text variant="title" role="heading" aria-level={2}>
        {name}
      </Text>
      <StockDetailContent {...props} runAction={(action) => action()} />
    </Card>
  );
}

/** The content of `StockDetailPane` for a screen with one pane. */
export function StockDetailSheet({
  onClosed,
  ...props
}: StockDetailProps & { onClosed: () => void }): ReactNode {
  const { name } = useStockDescription(props.stock);
  const sheet = useSheet(onClosed);
  return (
    <Sheet controller={sheet} title={name}>
      <StockDetailContent {...props} runAction={(action) => sheet.close().then(action)} />
    </Sheet>
  );
}
