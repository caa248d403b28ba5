import { notifyManager } from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import '../i18n';
import { queryClient } from '../shared/api/queryClient';
import { FakeWebSocket } from './fakeWebSocket';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

Object.assign(globalThis, { WebSocket: FakeWebSocket });

configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup yields to the event loop first, where a list's timer updates state outside `act`.
afterEach(cleanupAsync);

notifyManager.setNotifyFunction((notify) => act(notify));

// A finite gcTime starts timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
