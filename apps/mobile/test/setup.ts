import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { resetStores } from './store-registry';

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createRegisteredStore = (initializer) => {
    const store = zustand.create(initializer);
    jest.requireActual('./store-registry').stores.add(store);
    return store;
  };
  return {
    ...zustand,
    create: (initializer) => (initializer ? createRegisteredStore(initializer) : createRegisteredStore),
  };
});

// Babel would inline this variable, but Expo Router's files skip Babel.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// React captures a stack trace for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// A cache's garbage collection timer must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

const consoleMessages = [];

beforeEach(async () => {
  jest.clearAllMocks();
  resetStores();
  await AsyncStorage.clear();
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A warning fails the test. One that expects a warning replaces the spy's implementation.
afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
