import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { useConnection } from '@/common/api/connection';
import { toast } from '@/common/components/toast';
import { answerApi } from './api';
import { secureItems } from './secureStore';
import { setWindow, windows } from './window';

// Generous, because the limit is there to end a hang and not to measure speed.
configure({ asyncUtilTimeout: 10_000 });

// The timers that collect finished queries run for minutes, and must not keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  setWindow(windows.phone);
  answerApi({});
  useConnection.setState(useConnection.getInitialState());
  secureItems.clear();
  await AsyncStorage.clear();
});

// A toast's timer would outlast its test, and keep Jest from ending.
afterEach(() => act(toast.hide));
