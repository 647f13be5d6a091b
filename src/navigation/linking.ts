import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootRoutes } from '../types/navigation/root';

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['pilcrow://', createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Library: 'library', Questions: 'questions', Jobs: 'jobs', Messages: 'messages' } },
      PostDetail: 'posts/:postId',
      Profile: 'members/:memberId',
      Firm: 'firms/:firmId',
      QuestionDetail: 'questions/:questionId',
      JobDetail: 'jobs/:jobId',
      Judgment: 'judgments/:judgmentId/:paragraphId?',
      Thread: 'messages/:memberId',
      Downloads: 'downloads',
      Storage: 'storage',
      Notifications: 'notifications',
      Connections: 'connections',
      Settings: 'settings',
    },
  },
};
