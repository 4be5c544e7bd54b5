// jest-expo mocks Expo's native modules. The other libraries ship their own mocks.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The presets leave Node's globals in place, but axios must see the ones that a phone has.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

// Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// Every pending request listens to its session's AbortSignal. Only Node warns above ten listeners.
require('node:events').setMaxListeners(0);

// React captures a stack for every element, and Jest's limit of 100 frames makes that a tenth of a run.
Error.stackTraceLimit = 10;
