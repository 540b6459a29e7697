import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { SearchField } from '@/components/fields/SearchField';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Session } from '@/utils/database/database';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createSortKey, matchesSearch } from '@/utils/text';

import { listNames, type Name, NAME_KINDS, type NameKind } from './names';
import { useOpenRenameSheet } from './use-open-rename-sheet';

const MIN_SEARCHABLE_COUNT = 9;

/** Alphabetical order puts a misspelling beside its original. */
async function listSortedNames(session: Session, kind: NameKind): Promise<Name[]> {
  return (await listNames(session, kind))
    .map((record) => ({ ...record, sortKey: createSortKey(record.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

function NameList(): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = usePremiumGate();
  const openRenameSheet = useOpenRenameSheet();
  const [kind, setKind] = useState<NameKind>('cableType');
  const [search, setSearch] = useState('');
  const query = useDatabaseQuery(['sortedNames', kind], (session) =>
    listSortedNames(session, kind),
  );
  const nameCount = query.data?.length ?? 0;
  const matchingNames = useMemo(
    () => query.data?.filter(({ name }) => matchesSearch(name, search)),
    [query.data, search],
  );

  function selectKind(newKind: NameKind): void {
    setKind(newKind);
    setSearch('');
  }

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        label={t('names.title')}
        options={NAME_KINDS.map((value) => ({ value, label: t(`names.kinds.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      {(nameCount >= MIN_SEARCHABLE_COUNT || search !== '') && (
        <SearchField value={search} onChangeText={setSearch} />
      )}
      {nameCount > 0 && <Notice message={t('names.listHint')} />}
    </View>
  );
  const emptyState =
    search === '' ? (
      <EmptyState icon="tags" title={t(`names.empty.${kind}`)} message={t('names.empty.message')} />
    ) : (
      <EmptyState icon="search-x" title={t('common.noMatches')} />
    );

  return (
    <CardList
      data={matchingNames}
      resetKey={kind}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          isLocked={isLocked}
          onPress={() => openRenameSheet(kind, item)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
    />
  );
}

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('names.title')} isScrollable={false}>
      <NameList />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
