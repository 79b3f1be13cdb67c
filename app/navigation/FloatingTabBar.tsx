import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLocalization } from '@/hooks/useLocalization';
import { useScreenPadding } from '@/hooks/useScreenPadding';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Practice: 'target',
  Calendar: 'calendar',
  Titles: 'award',
  Clips: 'film',
  Settings: 'settings',
};

/** Fades scrolled content out behind the bar, so that none of it shows in the gap below. */
function TabBarBackdrop(): ReactElement {
  const { backgroundEnd } = useColors();
  const padding = useScreenPadding();
  return (
    <LinearGradient
      colors={[`${backgroundEnd}00`, backgroundEnd, backgroundEnd]}
      locations={[0, 0.45, 1]}
      style={[styles.backdrop, { height: padding.bottomWithTabBar }]}
    />
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const padding = useScreenPadding();
  const { t } = useLocalization();

  return (
    <>
      <TabBarBackdrop />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            bottom: padding.bottom,
            backgroundColor: colors.tabBar,
            borderColor: colors.onBackgroundDivider,
            boxShadow: `0 6px 20px -6px ${colors.scrim}`,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'white' : 'onBackgroundMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.onBackgroundFill }]}
            >
              <Icon name={TAB_ICONS[name]} color={color} size={22} />
              <Text
                variant="tabLabel"
                color={color}
                weight={isSelected ? '700' : '600'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderRadius: RADIUS.card + 2,
    borderWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.button,
  },
  label: { letterSpacing: -0.2 },
});
