import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode, useCallback } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { createThemedStyles, SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

const TAB_ICONS = { index: 'house', reels: 'list', stock: 'chart-bar', jobs: 'hard-hat' } as const;
type TabName = keyof typeof TAB_ICONS;
export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

/** Both platforms keep tab labels small at large text sizes. */
const MAX_LABEL_SCALE = 1.1;
const RAIL_TAB_WIDTH = 84;
const RAIL_TAB_HEIGHT = 68;

interface TabProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

const Tab = memo(function Tab({ name, isSelected, onSelect }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const styles = useStyles();
  const label = t(`home.tabs.${name}`);
  const color = isSelected ? 'tabBar' : 'onTabBar';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={[styles.tab, isWide ? styles.railTab : styles.barTab, isSelected && styles.selected]}
    >
      <Icon icon={TAB_ICONS[name]} color={color} />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        maxScale={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** The tabs: a bar below the screen, or a rail to its left in a wide window. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { isWide } = useLayout();
  const styles = useStyles();
  const isKeyboardOpen = useKeyboardState(({ height }) => height > 0);
  const selectTab = useCallback((name: TabName) => navigation.navigate(name), [navigation]);
  if (isKeyboardOpen && !isWide) return null;

  const selectedKey = state.routes[state.index]?.key ?? '';
  const screenStyle = descriptors[selectedKey]?.options.tabBarStyle as StyleProp<ViewStyle>;
  const insetStyle = isWide
    ? { paddingLeft: insets.left, paddingTop: insets.top }
    : { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom };

  return (
    <View role="navigation" style={[styles.container, insetStyle, screenStyle]}>
      <View role="tablist" style={isWide ? styles.rail : styles.bar}>
        {state.routes.map(({ key, name }) => (
          <Tab
            key={key}
            name={name as TabName}
            isSelected={key === selectedKey}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.tabBar },
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs + 2 },
  rail: { gap: SPACING.sm, padding: SPACING.sm },
  tab: { alignItems: 'center', gap: 2, paddingVertical: SPACING.xs },
  barTab: { flex: 1 },
  railTab: { width: RAIL_TAB_WIDTH, minHeight: RAIL_TAB_HEIGHT },
  selected: { backgroundColor: colors.onTabBar },
}));
