import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

import { MIN_TARGET_SIZE } from '../../theme';
import type { KeypadKey } from './apply-key';
import { useFieldScope } from './FieldScope';
import { Key, KEY_GAP } from './Key';

export const KEYPAD_HEIGHT = 4 * MIN_TARGET_SIZE + 3 * KEY_GAP;

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const FRACTION_ROWS = [
  ['1/16', '1/8', '3/16', '1/4'],
  ['5/16', '3/8', '7/16', '1/2'],
  ['9/16', '5/8', '11/16', '3/4'],
];

/** Next is amber only where no other primary action is in view. `singleField` has no Next. */
export type KeypadLayout = 'primaryNext' | 'plainNext' | 'singleField';

/** The glove-sized keypad for the active number field. */
export const Keypad = memo(function Keypad({ layout }: { layout: KeypadLayout }): ReactNode {
  const { t } = useTranslation();
  const { decimalMark } = useLocale();
  const { activeField, finishEditing, hasFractionKey, focusNextField } = useFieldScope();
  const [isFractionMode, setIsFractionMode] = useState(false);

  function pressKey(key: KeypadKey): void {
    activeField?.keypadTargetRef?.current?.pressKey(key);
    if (key.type === 'fraction') setIsFractionMode(false);
  }

  function pressNext(): void {
    if (!focusNextField()) finishEditing();
  }

  function renderKeys(
    type: 'digit' | 'decimalMark' | 'fraction',
    texts: string[],
    span = 1,
  ): ReactNode {
    return texts.map((text) => (
      <Key key={text} label={text} span={span} onPress={() => pressKey({ type, text })} />
    ));
  }

  function renderRows(type: 'digit' | 'fraction', rows: string[][]): ReactNode {
    return rows.map((row) => (
      <View key={row[0]} style={styles.row}>
        {renderKeys(type, row)}
      </View>
    ));
  }

  const backspaceKey = (
    <Key
      label={t('common.keypad.backspace')}
      icon="delete"
      onPress={() => pressKey({ type: 'backspace' })}
    />
  );
  const showsFractions = isFractionMode && hasFractionKey;
  const hasSideKeys = layout !== 'singleField';

  return (
    <View role="group" aria-label={t('common.keypad.label')} style={styles.keypad}>
      {showsFractions ? (
        <View style={styles.mainKeys}>
          {renderRows('fraction', FRACTION_ROWS)}
          <View style={styles.row}>
            {renderKeys('fraction', ['13/16', '7/8'])}
            <Key
              label={t('common.keypad.digits')}
              face="123"
              onPress={() => setIsFractionMode(false)}
            />
            {renderKeys('fraction', ['15/16'])}
          </View>
        </View>
      ) : (
        <View style={styles.mainKeys}>
          {renderRows('digit', DIGIT_ROWS)}
          <View style={styles.row}>
            {renderKeys('decimalMark', [decimalMark])}
            {renderKeys('digit', ['0'], hasSideKeys && !hasFractionKey ? 2 : 1)}
            {hasFractionKey && (
              <Key
                label={t('common.keypad.fraction')}
                face="½ ¼"
                onPress={() => setIsFractionMode(true)}
              />
            )}
            {!hasSideKeys && backspaceKey}
          </View>
        </View>
      )}
      {hasSideKeys && !showsFractions && (
        <View style={styles.sideKeys}>
          {backspaceKey}
          <Key label={t('common.keypad.hide')} icon="chevron-down" onPress={finishEditing} />
          <Key
            label={t('common.keypad.next')}
            variant={layout === 'primaryNext' ? 'primary' : 'word'}
            span={2}
            onPress={pressNext}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', gap: KEY_GAP, alignSelf: 'center', width: '100%', maxWidth: 560 },
  mainKeys: { flexGrow: 3, flexBasis: 2 * KEY_GAP, gap: KEY_GAP },
  sideKeys: { flexGrow: 1, flexBasis: 0, gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
});
