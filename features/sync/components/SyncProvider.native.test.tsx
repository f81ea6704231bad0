import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { act, create } from 'react-test-renderer';

import { network } from '@/lib/platform/network';

import { SyncProvider } from './SyncProvider';

const mockScheduler = { start: jest.fn(() => () => undefined), request: jest.fn() };
jest.mock('../lib/scheduler', () => ({ createScheduler: () => mockScheduler }));
jest.mock('../lib/cloud', () => ({}));

test('sync starts at launch, runs on returning and on coming online, and the connection is never probed', async () => {
  global.fetch = jest.fn();
  // Only netinfo's native half is a mock, so its own polling would show.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  await act(async () => create(<SyncProvider session={{ services: {} }} />));
  expect(mockScheduler.start).toHaveBeenCalledTimes(1);
  expect([network.isConnected(), mockScheduler.request.mock.calls.length]).toEqual([false, 0]);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
  expect([network.isConnected(), mockScheduler.request.mock.calls.length]).toEqual([true, 1]);

  const [, onAppState] = AppState.addEventListener.mock.calls.at(-1);
  onAppState('inactive');
  onAppState('active');
  expect(mockScheduler.request).toHaveBeenCalledTimes(2);
  expect(global.fetch).not.toHaveBeenCalled();
});
