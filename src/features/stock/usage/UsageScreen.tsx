import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useLayout } from '@/components/LayoutProvider';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import type { PickerOption } from '@/components/PickerSheet';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/components/theme';
import { getPresetRange, serializeDateRange } from '@/features/reels/movements/date-range';
import { DateRangeControl } from '@/features/reels/movements/DateRangeControl';
import { JobFilter } from '@/features/reels/movements/filters';
import { type JobUsage, listUsagePage, USAGE_PAGE_SIZE } from '@/features/reels/usage';
import { useDatabasePages } from '@/utils/database/use-database-query';

import { JobUsageCard } from './JobUsageCard';

export function UsageScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [dateRange, setDateRange] = useState(() => getPresetRange('thisMonth'));
  const [job, setJob] = useState<PickerOption<string> | null>(null);
  const filter = { dateRange, jobKey: job?.value ?? null };
  const pages = useDatabasePages<JobUsage>(
    ['usage', filter],
    (session, lastRow) => listUsagePage(session, filter, lastRow),
    USAGE_PAGE_SIZE,
  );

  function openExport(): void {
    const jobParams = job && { job: job.value === '' ? '' : job.label };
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
