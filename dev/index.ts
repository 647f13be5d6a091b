import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { z } from 'zod';
import { createApp } from '../App';
import { Plan } from '../src/services/api';
import { createPhoneServices } from '../src/services/phoneServices';
import { createBrowserFakes } from './browserFakes';
import { createFakePlanService } from './fakes/plan';
import { getDevelopmentServerUrl } from './serverUrl';

const serverUrl = getDevelopmentServerUrl();
const fixedPlan = z
  .enum(Plan, 'EXPO_PUBLIC_FIXED_PLAN must be free or pro')
  .optional()
  .parse(process.env.EXPO_PUBLIC_FIXED_PLAN);

registerRootComponent(
  createApp({
    ...createPhoneServices(serverUrl),
    ...(Platform.OS === 'web' && createBrowserFakes(serverUrl)),
    ...(fixedPlan && { planService: createFakePlanService(serverUrl, fixedPlan) }),
  }),
);
