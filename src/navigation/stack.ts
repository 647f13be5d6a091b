import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from '../types/navigation/root';

export const Stack = createNativeStackNavigator<RootRoutes>();
