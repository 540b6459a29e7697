import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { List } from '@/components/layout/List';
import { Section } from '@/components/layout/Section';

import type { ImportPlan } from './plan-import';
import { AdditionRow, DetailUpdateRow, LengthDifferenceRow, ProblemRow } from './PreviewRows';
import type { ImportDraft } from './use-import-draft';

/** The sections that need the user's attention are first. */
const SECTIONS = ['problems', 'lengthDifferences', 'detailUpdates', 'additions'] as const;
type SectionName = (typeof SECTIONS)[number];

type PreviewItem =
  | { type: 'heading'; value: SectionName }
  | { [Name in SectionName]: { type: Name; value: ImportPlan[Name][number] } }[SectionName];

function listPreviewItems(plan: ImportPlan): PreviewItem[] {
  return SECTIONS.filter((name) => plan[name].length > 0).flatMap((name): PreviewItem[] => [
    { type: 'heading', value: name },
    ...plan[name].map((value) => ({ type: name, value }) as PreviewItem),
  ]);
}

function LengthSelectionControls({ draft }: { draft: ImportDraft }): ReactNode {
  const { t } = useTranslation();
  const reelIds = draft.plan.lengthDifferences.map(({ reel }) => reel.id);
  const isAllSelected = reelIds.every((reelId) => draft.selectedReelIds.has(reelId));
  return (
    <>
      <Notice message={t('spreadsheets.preview.lengthHint')} />
      {reelIds.length > 1 && (
        <Button
          label={t(`spreadsheets.preview.${isAllSelected ? 'deselectAll' : 'selectAll'}`)}
          onPress={() => draft.setLengthsSelected(reelIds, !isAllSelected)}
        />
      )}
    </>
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
  const { plan, needsDecimalMark, selectedReelIds } = draft;
  const items = useMemo(
    () => (needsDecimalMark ? [] : listPreviewItems(plan)),
    [plan, needsDecimalMark],
  );

  function renderItem({ item: { type, value } }: { item: PreviewItem }): ReactElement {
    switch (type) {
      case 'heading':
        return (
          <Section title={t(`spreadsheets.preview.sections.${value}`)}>
            {value === 'lengthDifferences' && <LengthSelectionControls draft={draft} />}
          </Section>
        );
      case 'problems':
        return <ProblemRow problem={value} />;
      case 'lengthDifferences':
        return (
          <LengthDifferenceRow
            difference={value}
            isSelected={selectedReelIds.has(value.reel.id)}
            onChange={(isSelected) => draft.setLengthsSelected([value.reel.id], isSelected)}
          />
        );
      case 'detailUpdates':
        return <DetailUpdateRow update={value} />;
      case 'additions':
        return <AdditionRow addition={value} />;
    }
  }

  return (
    <List
      data={items}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
    />
  );
}
