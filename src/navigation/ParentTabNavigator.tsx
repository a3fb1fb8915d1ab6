import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ParentIcon } from '@/components/parent/ParentIcon';
import { PARENT_TABS } from '@/screens/parent/parentTabs';
import { colors, spacing } from '@/theme/tokens';
import type { ParentTabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<ParentTabParamList>();

const TAB_BAR_HEIGHT = 62;

export function ParentTabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      // Back returns to the screen that opened the tabs: Parent Home or a locked unit's map.
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        // Four scaled labels would be truncated on a phone.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      {PARENT_TABS.map(({ name, component, icon, outlineIcon, title }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarButtonTestID: `parent-tab-${name.toLowerCase()}`,
            tabBarIcon: ({ focused, color }) => (
              <ParentIcon name={focused ? icon : outlineIcon} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.tiny, borderColor: colors.border, backgroundColor: colors.card },
  // "Lembar Kerja" must fit a quarter of 320 px.
  label: {
    fontFamily: 'System',
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: -0.25,
  },
});
