import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/display/Text';
import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SurfaceContext } from '@/components/surface';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING } from '@/components/theme';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { MeasureDiagram } from '@/features/measure/diagram/MeasureDiagram';
import { usesCableSize } from '@/features/measure/fields';
import { MeasureResult } from '@/features/measure/result/MeasureResult';
import { RangeHint } from '@/features/measure/result/RangeHint';
import { RESULT_ROW_HEIGHT, useResultHeight } from '@/features/measure/result/use-result-height';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

const HINT_HEIGHT = MIN_TARGET_SIZE + 1;
/** `cardHeight` includes the margins. */
const PHONE_SIZES = [
  { cardHeight: 138, diagramHeight: 122, fontSize: 64 },
  { cardHeight: 112, diagramHeight: 96, fontSize: 48 },
];
const LABELLED_DIAGRAM_HEIGHTS = { compact: 116, regular: 150 };
const SIDE_DIAGRAM_WIDTH = 140;
/** The width of the margins, the diagram and the result's unit. */
const SIDE_LAYOUT_FIXED_WIDTH = 210;
const DIGIT_WIDTH = 25;
/** The height of the system bars, the title bar, the result and the hint. */
const PANE_RESERVED_HEIGHT = 400;
const MAX_PANE_DIAGRAM_HEIGHT = 320;
const PANE_FONT_SIZE = 96;

interface ResultProps {
  form: MeasureForm;
  neededMm: number | null;
}

/** The line under the result: a step that narrows the range, or else the disclaimer. */
function ResultFooter({ form }: { form: MeasureForm }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isKeypadVisible } = useFieldScope();
  if (form.narrowingStep) {
    return (
      // On the screen's background, a row takes the card's color.
      <SurfaceContext value="background">
        <View style={styles.divider} />
        <RangeHint step={form.narrowingStep} actions={form.actions} />
      </SurfaceContext>
    );
  }
  if (isKeypadVisible || !form.measurement) return null;
  return (
    <Text variant="caption" color="muted" align="center" style={styles.disclaimer}>
      {t(
        usesCableSize(form.draft.method) ? 'calculator.disclaimer' : 'calculator.readingDisclaimer',
      )}
    </Text>
  );
}

/** As the keypad leaves less height, the drawing shrinks and goes, and then the hint goes. */
function PhoneResultCard({ form, neededMm }: ResultProps): ReactNode {
  const styles = useStyles();
  const { width, isCompact } = useLayout();
  const { isKeypadVisible } = useFieldScope();
  const { formatLengthValue } = useLengthFormat();
  const availableHeight = useResultHeight(form);
  const hasFooter = availableHeight >= RESULT_ROW_HEIGHT + HINT_HEIGHT;
  const resultHeight = availableHeight - (hasFooter && form.narrowingStep ? HINT_HEIGHT : 0);
  const characterCount = formatLengthValue(form.measurement?.lengthMm ?? 0).length;
  const fitsBesideDiagram = SIDE_LAYOUT_FIXED_WIDTH + characterCount * DIGIT_WIDTH <= width;
  // Before the user starts, the labelled drawing explains the fields.
  const isDiagramAbove = !isKeypadVisible && !form.measurement;
  const size =
    fitsBesideDiagram &&
    !isDiagramAbove &&
    PHONE_SIZES.find(({ cardHeight }) => cardHeight <= resultHeight);

  return (
    <Card style={styles.card}>
      {isDiagramAbove && (
        <View style={styles.diagramAbove}>
          <MeasureDiagram
            form={form}
            height={LABELLED_DIAGRAM_HEIGHTS[isCompact ? 'compact' : 'regular']}
          />
        </View>
      )}
      <View style={size ? styles.sideBySide : styles.resultRow}>
        {size && (
          <View style={styles.sideDiagram}>
            <MeasureDiagram form={form} height={size.diagramHeight} />
          </View>
        )}
        <View style={size && styles.sideResult}>
          <MeasureResult
            form={form}
            neededMm={neededMm}
            layout={size ? 'column' : 'row'}
            maxFontSize={size ? size.fontSize : undefined}
          />
        </View>
      </View>
      {hasFooter && <ResultFooter form={form} />}
    </Card>
  );
}

function PaneResultCard({ form, neededMm }: ResultProps): ReactNode {
  const styles = useStyles();
  const diagramHeight = Math.min(
    MAX_PANE_DIAGRAM_HEIGHT,
    useLayout().height - PANE_RESERVED_HEIGHT,
  );
  return (
    <Card style={styles.card}>
      {diagramHeight >= LABELLED_DIAGRAM_HEIGHTS.compact && (
        <View style={styles.diagramAbove}>
          <MeasureDiagram form={form} height={diagramHeight} />
        </View>
      )}
      <View style={styles.paneResult}>
        <MeasureResult
          form={form}
          neededMm={neededMm}
          layout="column"
          maxFontSize={PANE_FONT_SIZE}
        />
      </View>
      <ResultFooter form={form} />
    </Card>
  );
}

/** With `split`, the result is pinned, and the drawing and the hint scroll. */
function useResultPlacement(): 'pinned' | 'split' | 'pane' {
  const { isWide, isShort, isLargeText } = useLayout();
  if (isShort) return 'split';
  if (isWide) return 'pane';
  return isLargeText ? 'split' : 'pinned';
}

export function PinnedResult(props: ResultProps): ReactNode {
  const styles = useStyles();
  const placement = useResultPlacement();
  if (placement === 'pane') return null;
  if (placement === 'pinned') return <PhoneResultCard {...props} />;
  return (
    <Card style={styles.resultRow}>
      <MeasureResult {...props} layout="row" />
    </Card>
  );
}

export function UnpinnedResult(props: ResultProps): ReactNode {
  const placement = useResultPlacement();
  if (placement === 'pinned') return null;
  if (placement === 'pane') return <PaneResultCard {...props} />;
  return (
    <>
      <RangeHint step={props.form.narrowingStep} actions={props.form.actions} />
      <DiagramCard form={props.form} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0 },
  diagramAbove: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  resultRow: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: 6,
  },
  sideDiagram: { width: SIDE_DIAGRAM_WIDTH, paddingHorizontal: 3 },
  sideResult: { flex: 1 },
  paneResult: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  divider: { height: 1, marginHorizontal: SPACING.md, backgroundColor: colors.sunken },
  disclaimer: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
}));
