import { selectionAsync } from 'expo-haptics';
import { type BottomTabBarButtonProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { fonts, typography } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectNewListingCount } from '@/store/slices/savedSearches';
import { joinParts } from '@/utils/text';

const TAB_BAR_HEIGHT = 64;

const TABS = [
  {
    name: 'index',
    titleKey: 'events.title',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  { name: 'radar', titleKey: 'radar.title', icon: 'radar', activeIcon: 'radar' },
  {
    name: 'news',
    titleKey: 'news.title',
    icon: 'newspaper-variant-outline',
    activeIcon: 'newspaper-variant',
  },
  {
    name: 'feed',
    titleKey: 'feed.title',
    icon: 'image-multiple-outline',
    activeIcon: 'image-multiple',
  },
  { name: 'housing', titleKey: 'housing.title', icon: 'key-outline', activeIcon: 'key' },
] as const;

function TabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      role={props.role}
      accessibilityLabel={props['aria-label'] ?? ''}
      aria-selected={props['aria-selected']}
      // The labels do not scale, so iOS enlarges them on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}

export function TabLayout(): ReactElement {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const badgeCounts: Record<string, number> = { housing: useAppSelector(selectNewListingCount) };
  return (
    <Tabs
      screenListeners={{ tabPress: () => void selectionAsync() }}
      screenOptions={{
        headerShown: false,
        tabBarButton: TabButton,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typography.label, fontSize: 11, fontWeight: 'normal' },
        tabBarBadgeStyle: {
          end: -10,
          fontFamily: fonts.semiBold,
          color: colors.onAccent,
          backgroundColor: colors.accent,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
      }}
    >
      {TABS.map(({ name, titleKey, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: joinParts([
              t(titleKey),
              badgeCounts[name]
                ? t('housing.searches.newCount', { count: badgeCounts[name] })
                : null,
            ]),
            tabBarBadge: badgeCounts[name] || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? activeIcon : icon}
                size={28}
                color={focused ? 'accent' : 'secondaryText'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
