import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { CardList } from '@/components/layout/CardList';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { ShareCountButton, UndoCountButton } from './count-buttons';
import { type CableTypeDifference, type CountLine, listDifferences } from './count-lines';
import type { FinishedCount } from './count-queries';
import { MissingReelActions } from './MissingReelActions';
import { DifferenceRow, MissingRow, ResultSummary } from './result-rows';

type ResultItem =
  | { kind: 'differencesHeading' }
  | { kind: 'missingHeading' }
  | { kind: 'difference'; difference: CableTypeDifference }
  | { kind: 'missing'; line: CountLine }
  | { kind: 'missingActions' };

/** The missing reels come first, because they need a decision. */
function buildItems(
  differences: CableTypeDifference[],
  missingLines: CountLine[],
  hasUnresolvedReels: boolean,
): ResultItem[] {
  const items: ResultItem[] = [];
  if (missingLines.length > 0) items.push({ kind: 'missingHeading' });
  for (const line of missingLines) items.push({ kind: 'missing', line });
  if (hasUnresolvedReels) items.push({ kind: 'missingActions' });
  if (differences.length > 0) items.push({ kind: 'differencesHeading' });
  for (const difference of differences) items.push({ kind: 'difference', difference });
  return items;
}

function isOutsideCard({ kind }: ResultItem): boolean {
  return kind !== 'difference' && kind !== 'missing';
}

interface CountResultProps {
  count: FinishedCount;
  title: string;
}

export function CountResult({ count, title }: CountResultProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { lengthUnit } = useLengthFormat();
  const differences = listDifferences(count.lines, lengthUnit);
  const missingLines = count.lines.filter(({ status }) => status === 'missing');
  const unresolvedIds = missingLines
    .filter(({ reel }) => reel?.archivedAt === null && reel.location === count.location)
    .map(({ reelId }) => reelId);
  const items = buildItems(differences, missingLines, unresolvedIds.length > 0);
  const summary = (
    <ResultSummary
      lines={count.lines}
      finishedAt={count.finishedAt}
      isUnchanged={items.length === 0}
    />
  );

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    if (item.kind === 'difference') return <DifferenceRow difference={item.difference} />;
    if (item.kind === 'missing') return <MissingRow line={item.line} location={count.location} />;
    if (item.kind === 'missingActions') {
      return (
        <View style={styles.actions}>
          <MissingReelActions reelIds={unresolvedIds} />
        </View>
      );
    }
    return (
      <View style={styles.heading}>
        <Section title={t(`count.result.${item.kind}`)} />
      </View>
    );
  }

  return (
    <Screen
      title={title}
      trailing={<ShareCountButton count={count} />}
      aside={isWide && summary}
      footer={<Button variant="primary" label={t('count.result.done')} onPress={navigateBack} />}
      isScrollable={false}
    >
      <CardList
        data={items}
        getItemType={({ kind }) => kind}
        isOutsideCard={isOutsideCard}
        renderItem={renderItem}
        ListHeaderComponent={isWide ? null : summary}
        ListFooterComponent={
          <View style={styles.actions}>
            <UndoCountButton count={count} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  actions: { paddingTop: SPACING.sm },
});
