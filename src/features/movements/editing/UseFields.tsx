import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { NumberField } from '@/components/fields/NumberField';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { MarkSpanChoice } from '@/features/measure/MarkSpanChoice';
import { UnitSelector } from '@/features/measure/UnitSelector';
import { useTranslation } from '@/utils/i18n/use-translation';
import { LENGTH_UNITS } from '@/utils/units';

import { JobAndDateRow, NoteRow } from './detail-controls';
import type { AmountInput } from './use-amount-input';
import type { EntryDetails } from './use-entry-details';
import type { MarkInput } from './use-mark-input';

function MarkFields({ marks, children }: { marks: MarkInput; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  // Large text stacks the fields, and the second then keeps the preview in view.
  const { isLargeText } = useLayout();
  const [hasStartMark] = useState(!marks.startMark.isEmpty);
  return (
    <>
      <Grid>
        <NumberField
          label={t('reels.marks.before')}
          {...marks.startMark.fieldProps}
          suffix={marks.unit}
          autoFocus={!hasStartMark}
        />
        <NumberField
          label={t('reels.marks.now')}
          {...marks.endMark.fieldProps}
          error={marks.endMark.fieldProps.error ?? marks.error}
          suffix={marks.unit}
          autoFocus={hasStartMark}
        >
          {isLargeText && children}
        </NumberField>
      </Grid>
      <MarkSpanChoice
        spans={marks.spans}
        value={marks.chosenDirection}
        onChange={marks.chooseDirection}
      />
      {!isLargeText && children}
    </>
  );
}

interface UseFieldsProps {
  /** Jacket marks belong to one reel, so a use from several takes only a length. */
  reelIds: string[];
  /** The use that is being edited. */
  sequence?: number;
  input: AmountInput;
  details: EntryDetails;
  /** The preview. */
  children: ReactNode;
}

/** The fields that recording and editing a use share. */
export function UseFields({
  reelIds,
  sequence,
  input,
  details,
  children,
}: UseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { length, marks, isByMarks, setIsByMarks } = input;
  return (
    <>
      {isByMarks ? (
        <MarkFields marks={marks}>
          <View>{children}</View>
        </MarkFields>
      ) : (
        <NumberField label={t('reels.use.length')} {...length.fieldProps} isLarge autoFocus>
          <View>{children}</View>
        </NumberField>
      )}
      <JobAndDateRow details={details} reelIds={reelIds} sequence={sequence} />
      <NoteRow details={details}>
        {reelIds.length === 1 && (
          <Button
            label={t(isByMarks ? 'reels.use.byLength' : 'reels.use.byMark')}
            icon={isByMarks ? 'ruler' : 'hash'}
            onPress={() => setIsByMarks(!isByMarks)}
          />
        )}
      </NoteRow>
      {isByMarks && (
        <UnitSelector
          fieldLabel={t('reels.marks.before')}
          units={LENGTH_UNITS}
          value={marks.unit}
          onChange={marks.setUnit}
        />
      )}
    </>
  );
}
