import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { CardSegment } from '@/components/layout/CardSegment';
import { List } from '@/components/layout/List';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import type { NewReel } from '@/features/ledger/reel-writes';
import { groupByKey } from '@/utils/group-by-key';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { RowProblem } from '../read/row-problem';
import type { ImportPlan } from './plan-import';
import { AdditionRow, ChangeRow, ProblemRow } from './PreviewRows';
import type { ReelChange } from './reel-changes';
import type { ImportDraft } from './use-import-draft';

const CHANGE_SECTIONS = ['lengthChanges', 'detailChanges', 'outdatedChanges'] as const;
type ChangeSection = (typeof CHANGE_SECTIONS)[number];

type PreviewItem =
  | { type: 'heading'; section: 'problems' | 'additions' }
  | { type: 'changeHeading'; section: ChangeSection; changes: ReelChange[] }
  | { type: 'problem'; problem: RowProblem }
  | { type: 'change'; change: ReelChange }
  | { type: 'addition'; addition: NewReel };

function getChangeSection({ field, isOutdated }: ReelChange): ChangeSection {
  if (field === 'length') return 'lengthChanges';
  return isOutdated ? 'outdatedChanges' : 'detailChanges';
}

function buildSection(heading: PreviewItem, items: PreviewItem[]): PreviewItem[] {
  return items.length > 0 ? [heading, ...items] : [];
}

/** The sections that need the user's attention are first. */
function listPreviewItems(plan: ImportPlan): PreviewItem[] {
  const changesBySection = groupByKey(plan.changes, getChangeSection);
  return [
    buildSection(
      { type: 'heading', section: 'problems' },
      plan.problems.map((problem) => ({ type: 'problem', problem })),
    ),
    ...CHANGE_SECTIONS.map((section) => {
      const changes = changesBySection.get(section) ?? [];
      return buildSection(
        { type: 'changeHeading', section, changes },
        changes.map((change) => ({ type: 'change', change })),
      );
    }),
    buildSection(
      { type: 'heading', section: 'additions' },
      plan.additions.map((addition) => ({ type: 'addition', addition })),
    ),
  ].flat();
}

interface ChangeHeadingProps {
  draft: ImportDraft;
  section: ChangeSection;
  changes: ReelChange[];
}

function ChangeHeading({ draft, section, changes }: ChangeHeadingProps): ReactNode {
  const { t } = useTranslation();
  const isAllSelected = changes.every((change) => draft.selectedChanges.has(change));
  return (
    <Section title={t(`spreadsheets.preview.sections.${section}`)}>
      {section === 'lengthChanges' && <Notice message={t('spreadsheets.preview.lengthHint')} />}
      {section === 'outdatedChanges' && <Notice message={t('spreadsheets.preview.outdatedHint')} />}
      {changes.length > 1 && (
        <Button
          label={t(`spreadsheets.preview.${isAllSelected ? 'deselectAll' : 'selectAll'}`)}
          onPress={() => draft.setChangesSelected(changes, !isAllSelected)}
        />
      )}
    </Section>
  );
}

interface PreviewListProps {
  draft: ImportDraft;
  header: ReactElement | null;
  /** Shown when the list has no rows. */
  placeholder: ReactElement | null;
}

/** Lists every row that is rejected, added or changed. */
export function PreviewList({ draft, header, placeholder }: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const { plan, needsAnswer } = draft;
  const items = useMemo(() => (needsAnswer ? [] : listPreviewItems(plan)), [plan, needsAnswer]);

  function renderContent(item: PreviewItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return <Section title={t(`spreadsheets.preview.sections.${item.section}`)} />;
      case 'changeHeading':
        return <ChangeHeading draft={draft} section={item.section} changes={item.changes} />;
      case 'problem':
        return <ProblemRow problem={item.problem} />;
      case 'change':
        return (
          <ChangeRow
            change={item.change}
            isSelected={draft.selectedChanges.has(item.change)}
            onChange={(isSelected) => draft.setChangesSelected([item.change], isSelected)}
          />
        );
      case 'addition':
        return <AdditionRow addition={item.addition} />;
    }
  }

  function renderItem({ item, index }: { item: PreviewItem; index: number }): ReactElement {
    if ('section' in item) return <View style={styles.heading}>{renderContent(item)}</View>;
    return (
      <CardSegment
        isFirst={items[index - 1]?.type !== item.type}
        isLast={items[index + 1]?.type !== item.type}
      >
        {renderContent(item)}
      </CardSegment>
    );
  }

  return (
    <List
      data={items}
      ItemSeparatorComponent={null}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
