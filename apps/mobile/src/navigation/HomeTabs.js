import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Text } from '../core/components/index.js';
import { createStyles, useTheme } from '../core/theme/index.js';
import { useRecordActivity } from '../features/account/hooks/useRecordActivity.js';
import { AccountScreen } from '../features/account/screens/AccountScreen.js';
import { useUnreadConversationCount } from '../features/chat/hooks/useUnreadConversationCount.js';
import { ConversationsScreen } from '../features/chat/screens/ConversationsScreen.js';
import { useReopenPickerScreen } from '../features/images/hooks/usePendingImage.js';
import { MapScreen } from '../features/map/screens/MapScreen.js';
import { SearchScreen } from '../features/search/screens/SearchScreen.js';
import { MyItemsScreen } from '../features/vacancies/screens/MyItemsScreen.js';
import { useResumeVerification } from '../features/verification/hooks/useVerificationDraft.js';
import { renderScreenLayout } from './renderScreenLayout.js';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'Search', component: SearchScreen, icon: 'search' },
  { name: 'Map', component: MapScreen, icon: 'map' },
  { name: 'Chats', component: ConversationsScreen, icon: 'chatbubbles' },
  { name: 'MyItems', component: MyItemsScreen, icon: 'briefcase' },
  { name: 'Account', component: AccountScreen, icon: 'person-circle' },
];

const TAB_BAR_HEIGHT = 58;

function TabIcon({ icon, badgeCount, focused, color }) {
  const styles = useStyles();
  return (
    <>
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      <CountBadge count={badgeCount} maxCount={9} tone="error" style={styles.badge} />
    </>
  );
}

function TabLabel({ focused, color, children }) {
  return (
    <Text
      variant="caption"
      bold={focused}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
    >
      {children}
    </Text>
  );
}

/**
 * The five tabs of the Home route.
 * @returns {import('react').ReactElement}
 */
export function HomeTabs() {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadConversationCount();
  useRecordActivity();
  useReopenPickerScreen();
  useResumeVerification();

  function getTabOptions({ name, icon }) {
    const title = t(`tab.${name}`);
    const badgeCount = name === 'Chats' ? unreadCount : 0;
    return {
      title,
      tabBarAccessibilityLabel: badgeCount ? t('tab.unreadChats', { total: badgeCount }) : title,
      tabBarIcon: (props) => <TabIcon icon={icon} badgeCount={badgeCount} {...props} />,
    };
  }

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabel: (props) => <TabLabel {...props} />,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createStyles(() => ({ badge: { position: 'absolute', top: -3, left: 18 } }));
