import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createPhoneServices } from './src/services/phoneServices';
import { parseProductionServerUrl } from './src/services/serverUrl';

registerRootComponent(createApp(createPhoneServices(parseProductionServerUrl(process.env.EXPO_PUBLIC_API_URL))));
