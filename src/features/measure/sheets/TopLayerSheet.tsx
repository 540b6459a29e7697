import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { CheckMark } from '@/components/display/CheckMark';
import { Text } from '@/components/display/Text';
import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { buildTopLayerScene, TOP_LAYER_SCENE_SIZE } from '../diagram/detail-scenes';
import { SceneView } from '../diagram/SceneView';
import { TOP_LAYER_FRACTIONS, type TopLayerFraction } from '../fields';
import { useTopLayerFormat } from '../use-top-layer-format';
import type { MeasureSheetProps } from './sheet-props';

export function TopLayerSheet({ form, onApply, onClosed }: MeasureSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatFraction = useTopLayerFormat();
  const sheet = useSheet(onClosed);
  const { topLayerFraction: selectedFraction, isFlat } = form.draft;

  function selectFraction(topLayerFraction: TopLayerFraction | null): Promise<void> {
    onApply((draft) => ({ ...draft, topLayerFraction }));
    return sheet.close();
  }

  return (
    <Sheet controller={sheet} title={t('measure.steps.topLayer')}>
      <Text color="muted">{t('measure.topLayer.hint')}</Text>
      <View role="radiogroup" aria-label={t('measure.topLayer.title')}>
        <Grid minCellWidth={130} maxColumnCount={2}>
          {TOP_LAYER_FRACTIONS.map((fraction) => (
            <Touchable
              key={fraction}
              role="radio"
              label={formatFraction(fraction)}
              aria-checked={fraction === selectedFraction}
              onPress={() => selectFraction(fraction)}
              style={styles.option}
            >
              <View style={TOP_LAYER_SCENE_SIZE}>
                <SceneView
                  scene={buildTopLayerScene(fraction, isFlat)}
                  activeField={null}
                  {...TOP_LAYER_SCENE_SIZE}
                />
              </View>
              <Row>
                <CheckMark shape="radio" isChecked={fraction === selectedFraction} />
                <Text variant="heading">{formatFraction(fraction)}</Text>
              </Row>
            </Touchable>
          ))}
        </Grid>
      </View>
      <Button label={t('measure.topLayer.unknown')} onPress={() => selectFraction(null)} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    backgroundColor: colors.sunken,
  },
}));
