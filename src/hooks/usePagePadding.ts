import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap } from 'src/theme';

/** The gutter of a scrolling page. Under a tab, the tab bar already clears the home bar. */
export const usePagePadding = (): ViewStyle => {
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = gap.section + (aboveTabBar ? 0 : bottom);
  return useMemo(
    () => ({ padding: gap.large, paddingBottom }),
    [paddingBottom],
  );
};
