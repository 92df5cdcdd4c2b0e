import { format } from 'node:util';
import Ionicons from '@expo/vector-icons/Ionicons';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// React Native's lists and animations update on their own timers, and react-native-modal uses a
// deprecated API. No test can await or avoid either.
const LIBRARY_WARNINGS = {
  error: /^An update to (VirtualizedList|Animated\(\w+\)) inside a test was not wrapped in act/,
  warn: /^InteractionManager has been deprecated/,
};

for (const [level, pattern] of Object.entries(LIBRARY_WARNINGS)) {
  const logMessage = console[level];
  console[level] = (...values) => {
    if (!pattern.test(format(...values))) logMessage(...values);
  };
}

// react-query delivers its updates from a timer.
notifyManager.setNotifyFunction((notifyObserver) =>
  act(() => {
    notifyObserver();
  }),
);

// As in the app, the font is loaded first; otherwise each icon updates itself after its test.
beforeAll(() => Ionicons.loadFont());
