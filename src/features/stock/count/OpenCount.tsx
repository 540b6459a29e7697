import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/display/Notice';
import { SearchField } from '@/components/fields/SearchField';
import { Card } from '@/components/layout/Card';
import { CardList } from '@/components/layout/CardList';
import { EmptyState } from '@/components/layout/EmptyState';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { matchesSearch } from '@/utils/text';

import { AddFoundReelButton, FinishCountButton, UndoCountButton } from './count-buttons';
import { type CountLine, sumLines } from './count-lines';
import type { Count } from './count-queries';
import { CountRow } from './CountRow';
import { CountTally } from './CountTally';
import { useCountAnswers } from './use-count-answers';

const MAX_LINES_WITHOUT_SEARCH = 12;

/** The reel whose number is `search` comes first. */
function searchLines(lines: CountLine[], search: string): CountLine[] {
  if (search === '') return lines;
  const getRank = ({ number }: CountLine): number => (number === Number(search) ? 0 : 1);
  return lines
    .filter(({ number, name, cableType, reel }) =>
      matchesSearch([number, name, cableType, reel?.reference].join(' '), search),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}

function CountChecklist({ count, header }: { count: Count; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const answers = useCountAnswers(count.id);
  const [search, setSearch] = useState('');
  const lines = count.lines.filter(({ reel }) => reel !== null);
  const hasAnswer = lines.some(({ status }) => status !== 'unanswered');
  const hasSearch = lines.length > MAX_LINES_WITHOUT_SEARCH || search !== '';
  return (
    <CardList
      data={searchLines(lines, search)}
      resetKey={search}
      keyExtractor={({ reelId }) => reelId}
      renderItem={({ item }) =>
        item.reel && <CountRow line={item} reel={item.reel} answers={answers} />
      }
      ListHeaderComponent={
        <View style={(hasSearch || Boolean(header)) && styles.header}>
          {header}
          {hasSearch && <SearchField value={search} onChangeText={setSearch} />}
        </View>
      }
      ListFooterComponent={hasAnswer ? <UndoCountButton count={count} /> : null}
      ListEmptyComponent={<EmptyState icon="search-x" title={t('common.noMatches')} />}
    />
  );
}

export function OpenCount({ count, title }: { count: Count; title: string }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { lengthUnit } = useLengthFormat();
  const answeredLines = count.lines.filter(({ status }) => status !== 'unanswered');
  const progress = (
    <>
      <Card>
        <CountTally
          value={answeredLines.length}
          total={count.lines.length}
          totalText={t('count.progress', { total: count.lines.length })}
          differenceMm={sumLines(answeredLines, lengthUnit).differenceMm}
        />
      </Card>
      <Notice message={t('count.hint')} />
    </>
  );
  return (
    <Screen
      title={title}
      trailing={count.location !== null && <AddFoundReelButton count={count} />}
      aside={isWide && progress}
      footer={<FinishCountButton count={count} />}
      isScrollable={false}
    >
      <CountChecklist count={count} header={!isWide && progress} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
