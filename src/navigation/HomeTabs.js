import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSession } from '../hooks/useSession';
import { ConversationsScreen, InboxScreen } from '../screens/messages';
import { OperationsScreen } from '../screens/operations';
import { ProfileScreen } from '../screens/profile';
import { MyTripsScreen } from '../screens/trips';
import { TabBar } from './TabBar';
import { TabPanes } from './TabPanes';
import { useTabLayout } from './useTabLayout';

const Tabs = createBottomTabNavigator();

const COMMON_TABS = [
  {
    name: 'Inbox',
    label: 'Inbox',
    icon: 'notifications',
    Home: InboxScreen,
    noDetailText: 'Choose a notification to see its trip',
  },
  {
    name: 'Conversations',
    label: 'Chat',
    icon: 'chatbubbles',
    Home: ConversationsScreen,
    noDetailText: 'Choose a conversation',
  },
  {
    name: 'Profile',
    label: 'Profile',
    icon: 'person',
    Home: ProfileScreen,
    noDetailText: 'Choose a setting',
  },
];

const CAPTAIN_TABS = [
  {
    name: 'MyTrips',
    label: 'My trips',
    icon: 'bus',
    Home: MyTripsScreen,
    noDetailText: 'Choose a trip to see its stops and passengers',
  },
  ...COMMON_TABS,
];

const STAFF_TABS = [
  {
    name: 'Operations',
    label: 'Operations',
    icon: 'grid',
    Home: OperationsScreen,
    noDetailText: 'Choose an item from the list to see it here',
  },
  ...COMMON_TABS,
];

export function HomeTabs() {
  const { isStaff } = useSession();
  const { isSplit } = useTabLayout();
  const tabs = isStaff ? STAFF_TABS : CAPTAIN_TABS;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isSplit ? 'left' : 'bottom' }}
      tabBar={(barProps) => <TabBar {...barProps} tabs={tabs} isRail={isSplit} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabPanes tab={tab} isStaff={isStaff} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
