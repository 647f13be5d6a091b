import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../App';
import { createPhoneServices } from '../src/services/phoneServices';
import { createBrowserFakes } from './browserFakes';
import { getDevelopmentServerUrl } from './serverUrl';

const serverUrl = getDevelopmentServerUrl();

registerRootComponent(
  createApp({
    ...createPhoneServices(serverUrl),
    ...(Platform.OS === 'web' && createBrowserFakes(serverUrl)),
  }),
);
