import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from '../components/Icon';
import { useAppEnvironment } from '../hooks/useServices';
import { useDraftRecovery } from '../screens/itemEditor/useDraftRecovery';
import { FONT } from '../theme/tokens';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const ICON_AREA_HEIGHT = 44;
const LABEL_HEIGHT = 14;

function createTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarButtonTestID: `tab-${label}`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={23}
        colour={focused ? 'primary' : 'textMuted'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  // iOS keeps tab labels at their size and shows its large content viewer instead.
  const { fontScale } = useWindowDimensions();
  const labelScale = Platform.OS === 'ios' ? 1 : fontScale;
  // Read without a subscription: the start tab applies from the next launch.
  const { startTab } = useAppEnvironment().store.getState().data.settings;
  useDraftRecovery();
  return (
    <Tab.Navigator
      initialRouteName={startTab === 'outfits' ? 'Outfits' : 'Wardrobe'}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT.semiBold, fontSize: 11, lineHeight: LABEL_HEIGHT },
        tabBarStyle: {
          height: ICON_AREA_HEIGHT + LABEL_HEIGHT * labelScale + insets.bottom,
          paddingTop: 2,
        },
      }}
    >
      <Tab.Screen
        name="Wardrobe"
        options={createTabOptions('Wardrobe', 'shirt-outline', 'shirt')}
        getComponent={() => require('../screens/wardrobe/WardrobeScreen').WardrobeScreen}
      />
      <Tab.Screen
        name="Outfits"
        options={createTabOptions('Outfits', 'grid-outline', 'grid')}
        getComponent={() => require('../screens/outfits/OutfitsScreen').OutfitsScreen}
      />
      <Tab.Screen
        name="Settings"
        options={createTabOptions('Settings', 'settings-outline', 'settings')}
        getComponent={() => require('../screens/settings/SettingsScreen').SettingsScreen}
      />
    </Tab.Navigator>
  );
}
