import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { secureItems } from './secureStore';
import { setWindow, windows } from './window';

// Generous, because the limit is there to end a hang and not to measure speed.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setWindow(windows.phone);
  secureItems.clear();
  await AsyncStorage.clear();
});
