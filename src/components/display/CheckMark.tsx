import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

const SIZE = 30;

interface CheckMarkProps {
  shape: 'radio' | 'checkbox';
  isChecked: boolean;
}

/** The decorative state of a radio button or a checkbox. Its control carries `aria-checked`. */
export function CheckMark({ shape, isChecked }: CheckMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Icon icon="check" color="background" size={20} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.text,
  },
  radio: { borderRadius: SIZE / 2 },
  checkbox: { borderRadius: 8 },
  checked: { backgroundColor: colors.text },
}));
