import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Without a native layout FlashList measures zero and renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// The date picker's Android dialogs are native modules that the preset does not know.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// RTK Query's cache timers outlive the last test, and would keep Jest from exiting for a minute.
const timeouts = [];
const setRealTimeout = global.setTimeout;
global.setTimeout = (...args) => {
  const timeout = setRealTimeout(...args);
  timeouts.push(timeout);
  return timeout;
};
afterAll(() => {
  jest.useRealTimers();
  timeouts.forEach(clearTimeout);
});

const LIBRARY_NOTICES = [
  // React Navigation's stack reads this deprecated module when it is imported.
  /^InteractionManager has been deprecated/,
  // Its transitions end on a timer of the preset's Animated mock, which no test can wrap in `act`.
  /not wrapped in act.* (StackView|Animated\(\w+\))$/s,
];
for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (...args) => {
    const text = args.filter((argument) => typeof argument === 'string').join(' ');
    if (!LIBRARY_NOTICES.some((pattern) => pattern.test(text))) logMessage(...args);
  };
}
