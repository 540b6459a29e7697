import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { List } from '@/components/layout/List';
import { QueryView } from '@/components/layout/QueryView';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import type { PickerOption } from '@/components/overlays/PickerSheet';
import { SPACING } from '@/components/theme';
import { getPresetRange, serializeDateRange } from '@/features/movements/filters/date-range';
import { DateRangeControl } from '@/features/movements/filters/DateRangeControl';
import { JobFilter } from '@/features/movements/filters/filters';
import { type JobUsage, listUsagePage, USAGE_PAGE_SIZE } from '@/features/movements/usage';
import { useDatabasePages } from '@/utils/database/use-database-query';

import { JobUsageCard } from './JobUsageCard';

export function UsageScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [dateRange, setDateRange] = useState(() => getPresetRange('thisMonth'));
  const [job, setJob] = useState<PickerOption<number> | null>(null);
  const filter = { dateRange, jobId: job?.value ?? null };
  const pages = useDatabasePages<JobUsage>(
    ['usage', filter],
    (session, lastRow) => listUsagePage(session, filter, lastRow),
    USAGE_PAGE_SIZE,
  );

  function openExport(): void {
    const jobParams = job && { jobId: job.value, jobLabel: job.label };
    router.navigate({
      pathname: '/spreadsheets',
      params: { first: 'usage', ...jobParams, ...serializeDateRange(dateRange) },
    });
  }

  const buttons = (
    <>
      <JobFilter selection={job} onChange={setJob} />
      <Button icon={Share} label={t('stock.usage.export')} onPress={openExport} />
    </>
  );
  const controls = (
    <View style={styles.controls}>
      <DateRangeControl value={dateRange} onChange={setDateRange} />
      {isWide ? buttons : <Row isSpread>{buttons}</Row>}
      <Notice message={t('stock.usage.rule')} />
    </View>
  );
  const allTimeAction = { label: t('stock.usage.empty.action'), onPress: () => setDateRange(null) };

  return (
    <Screen title={t('stock.usage.title')} isScrollable={false} aside={isWide && controls}>
      <QueryView query={pages}>
        {(jobs) => (
          <List
            data={jobs}
            resetKey={JSON.stringify(filter)}
            renderItem={({ item }) => <JobUsageCard usage={item} dateRange={dateRange} />}
            onEndReached={pages.loadNextPage}
            ListHeaderComponent={isWide ? null : controls}
            ListEmptyComponent={
              <EmptyState
                icon={ReceiptText}
                title={t(dateRange ? 'stock.usage.empty.title' : 'stock.usage.empty.titleAllTime')}
                message={t('stock.usage.empty.message')}
                action={dateRange ? allTimeAction : undefined}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm, paddingBottom: SPACING.md } });
