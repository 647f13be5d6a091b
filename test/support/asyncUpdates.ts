import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
// Its mock replaces requestAnimationFrame, so it loads before the wrapper below.
import 'react-native-worklets';

// Query notifications and animation frames update components from timers, which React requires to run inside act.
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((timeMs) => act(() => void callback(timeMs)));
