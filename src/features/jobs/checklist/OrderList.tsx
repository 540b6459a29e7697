import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { LengthText } from '@/components/display/LengthText';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { CardRows } from '@/components/layout/CardRows';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useSaveAndClose } from '@/components/overlays/use-save-and-close';
import { useSheet } from '@/components/overlays/use-sheet';
import { SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Job } from '../plan/job-plan';
import { updateJob } from '../plan/job-records';
import type { Order } from '../plan/order-list';
import { sumValues } from '../planner/packing';
import { useShareCutList } from '../share/use-share-cut-list';
import { usePlanFormat } from '../use-plan-format';

interface OrderListProps {
  job: Job;
  orders: Order[];
}

function useShortfallFormat(): (order: Order) => string {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  return ({ cutCount, longestMm }) =>
    [
      t('jobs.order.unplaced', { count: cutCount }),
      t('jobs.order.longest', { length: formatLength(longestMm) }),
    ].join(' · ');
}

interface OrderSheetProps extends OrderListProps {
  onShare: () => Promise<void>;
  onClosed: () => void;
}

function OrderSheet({ job, orders, onShare, onClosed }: OrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCable, listOrderHints } = usePlanFormat();
  const formatShortfall = useShortfallFormat();
  const sheet = useSheet(onClosed);
  const saveAndClose = useSaveAndClose(sheet);

  function clearLocation(): Promise<void> {
    return saveAndClose((transaction) => updateJob(transaction, job.id, { locationId: null }));
  }

  return (
    <Sheet controller={sheet} title={t('jobs.order.title')}>
      <CardRows style={styles.list}>
        {orders.map((order) => (
          <View key={formatCable(order)} accessible style={styles.order}>
            <Row isSpread>
              <Text variant="heading">{formatCable(order)}</Text>
              <LengthText lengthMm={order.missingMm} />
            </Row>
            <Text variant="caption" color="muted">
              {formatShortfall(order)}
            </Text>
            {listOrderHints(order).map((hint) => (
              <Notice key={hint} message={hint} />
            ))}
          </View>
        ))}
      </CardRows>
      {orders.some((order) => order.otherLocations.length > 0) && (
        <Button label={t('jobs.order.useAllLocations')} icon="map-pin" onPress={clearLocation} />
      )}
      <Button
        label={t('reports.share')}
        icon="share"
        variant="primary"
        onPress={() => sheet.close().then(onShare)}
      />
    </Sheet>
  );
}

/** Sums up the order list in one row, which opens it. */
export function OrderNotice({ job, orders }: OrderListProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { formatCable, listOrderHints } = usePlanFormat();
  const formatShortfall = useShortfallFormat();
  const showSheet = useShowSheet();
  const shareCutList = useShareCutList(job.id);
  const [order] = orders;
  if (!order) return null;

  const hasOtherSource = orders.some(
    ({ otherLocations, otherJobs }) => otherLocations.length + otherJobs.length > 0,
  );
  const [title, ...lines] =
    orders.length === 1
      ? [
          t('jobs.order.cable', {
            length: formatLength(order.missingMm),
            cable: formatCable(order),
          }),
          formatShortfall(order),
          listOrderHints(order)[0],
        ]
      : [
          t('jobs.order.cables', { total: orders.length }),
          t('jobs.order.unplaced', { count: sumValues(orders.map(({ cutCount }) => cutCount)) }),
          hasOtherSource && t('jobs.order.elsewhere'),
        ];
  return (
    <ListRow
      icon="triangle-alert"
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      isDanger
      onPress={() =>
        showSheet((onClosed) => (
          <OrderSheet job={job} orders={orders} onShare={shareCutList} onClosed={onClosed} />
        ))
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.md },
  order: { gap: SPACING.xs, padding: SPACING.md },
});
