import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { useUnreadMessageCount } from '../queries/threads';
import { HomeScreen } from '../screens/feed/HomeScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { QuestionsScreen } from '../screens/questions/QuestionsScreen';
import type { TabRoutes } from '../types/navigation/root';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabNavigator: FC = () => {
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Questions" component={QuestionsScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} options={{ tabBarBadge: unreadMessageCount }} />
    </Tab.Navigator>
  );
};
