import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AuthRoutes } from './auth';
import type { FeedRoutes } from './feed';
import type { FirmRoutes } from './firms';
import type { JobRoutes } from './jobs';
import type { LibraryRoutes } from './library';
import type { MessageRoutes } from './messages';
import type { PeopleRoutes } from './people';
import type { QuestionRoutes } from './questions';
import type { SettingsRoutes } from './settings';
import type { StorageRoutes } from './storage';

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Questions: undefined;
  Jobs: undefined;
  Messages: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  FeedRoutes &
  FirmRoutes &
  JobRoutes &
  LibraryRoutes &
  MessageRoutes &
  PeopleRoutes &
  QuestionRoutes &
  SettingsRoutes &
  StorageRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
