import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { SearchField } from '@/components/fields/SearchField';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { NO_NAME_ID } from '@/features/catalog/names';
import { usePickJob } from '@/features/catalog/use-pick-job';
import { type DateRange, serializeDateRange } from '@/features/movements/filters/date-range';
import { DateRangeControl } from '@/features/movements/filters/DateRangeControl';
import { jobs } from '@/utils/database/schema/catalog';
import { useDatabasePages, useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { JOB_PAGE_SIZE, type ListedJob, listJobPage } from './job-list';
import { JobRow } from './JobRow';
import { ListDivider, ListHeader } from './list-parts';

const MAX_JOBS_WITHOUT_SEARCH = 8;

type Group = 'open' | 'noJob' | 'finished';

function getGroup({ id, isFinished }: ListedJob): Group {
  if (id === NO_NAME_ID) return 'noJob';
  return isFinished ? 'finished' : 'open';
}

/** Puts each group's name before its first job. */
function insertGroups(listedJobs: readonly ListedJob[]): (ListedJob | Group)[] {
  return listedJobs.flatMap((job, index) => {
    const previous = listedJobs[index - 1];
    return previous && getGroup(previous) === getGroup(job) ? [job] : [getGroup(job), job];
  });
}

function isGroup(item: ListedJob | Group): item is Group {
  return typeof item === 'string';
}

function NewJobButton(): ReactNode {
  const { t } = useTranslation();
  const pickJob = usePickJob();
  return <TitleBarButton label={t('jobs.list.newJob')} icon="plus" onPress={() => pickJob()} />;
}

function NoJobs(): ReactNode {
  const { t } = useTranslation();
  const pickJob = usePickJob();
  return (
    <EmptyState
      icon="hard-hat"
      title={t('names.empty.job')}
      message={t('jobs.list.emptyMessage')}
      action={{ label: t('jobs.list.start'), variant: 'primary', onPress: () => pickJob() }}
    />
  );
}

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [search, setSearch] = useState('');
  const filter = { dateRange, search };
  const isFiltered = dateRange !== null || search !== '';
  const { data: jobCount = 0 } = useDatabaseQuery(['jobCount'], (session) => session.$count(jobs));
  const pages = useDatabasePages<ListedJob>(
    ['jobs', filter],
    (session, lastRow) => listJobPage(session, filter, lastRow),
    JOB_PAGE_SIZE,
  );

  function clearFilters(): void {
    setDateRange(null);
    setSearch('');
  }

  function openExport(): void {
    const params = { first: 'usage', ...serializeDateRange(dateRange) };
    router.navigate({ pathname: '/spreadsheets', params });
  }

  const filters = (isFiltered || pages.data?.length !== 0) && (
    <>
      {(jobCount > MAX_JOBS_WITHOUT_SEARCH || search !== '') && (
        <SearchField value={search} onChangeText={setSearch} />
      )}
      <View style={styles.dateRow}>
        <View style={styles.dates}>
          <DateRangeControl value={dateRange} onChange={setDateRange} />
        </View>
        <IconButton label={t('jobs.list.export')} caption="CSV" icon="share" onPress={openExport} />
      </View>
    </>
  );
  const noMatches = (
    <EmptyState
      icon="search-x"
      title={t(search === '' ? 'jobs.usage.noneInRange' : 'common.noMatches')}
      action={{ label: t('movements.filters.clear'), onPress: clearFilters }}
    />
  );

  return (
    <Screen
      title={t('jobs.title')}
      isTabRoot
      trailing={<NewJobButton />}
      aside={isWide && filters}
      isScrollable={false}
    >
      <QueryView query={pages}>
        {(listedJobs) => (
          <CardList
            data={insertGroups(listedJobs)}
            resetKey={JSON.stringify(filter)}
            isOutsideCard={isGroup}
            getItemType={(item) => typeof item}
            renderItem={({ item, index }) =>
              isGroup(item) ? (
                <ListDivider
                  title={item === 'noJob' ? null : t(`jobs.list.${item}`)}
                  isFirst={index === 0}
                />
              ) : (
                <JobRow job={item} dateRange={dateRange} />
              )
            }
            onEndReached={pages.loadNextPage}
            ListHeaderComponent={<ListHeader>{!isWide && filters}</ListHeader>}
            ListEmptyComponent={isFiltered ? noMatches : <NoJobs />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  dates: { flexGrow: 1, flexBasis: '75%' },
});
