import { FakeDatePicker } from '@/dev/services/FakeDatePicker';
import { FakeEventMap } from '@/dev/services/FakeEventMap';
import { createFakePush } from '@/dev/services/fakePush';
import { createFakeReminders } from '@/dev/services/fakeReminders';
import { createFakeTokenStorage } from '@/dev/services/fakeTokenStorage';
import type { Services } from '@/services/types';
import { createEmitter } from '@/utils/emitter';

import { createFakeLocation } from './fakeLocation';
import { createFakePhotos } from './fakePhotos';
import { API_URL, FakeServer } from './fakeServer';
import { createFakeStorage } from './fakeStorage';

/** The stand-ins of one phone and its server. They outlive a relaunch of the app. */
export function createTestPhone() {
  const server = new FakeServer();
  const connectionChanges = createEmitter<boolean>();
  const services = {
    apiUrl: API_URL,
    fetch: server.fetch,
    storage: createFakeStorage(),
    network: {
      subscribe(listener: (isConnected: boolean) => void) {
        listener(server.isReachable);
        return connectionChanges.subscribe(listener);
      },
    },
    openUrl: jest.fn().mockResolvedValue(true),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareJsonFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn(),
      shareCalendarFile: jest.fn().mockResolvedValue(undefined),
    },
    calendar: { addEntry: jest.fn().mockResolvedValue(undefined) },
    reminders: createFakeReminders(),
    DatePicker: FakeDatePicker,
    EventMap: FakeEventMap,
    location: createFakeLocation(),
    tokenStorage: createFakeTokenStorage(createFakeStorage()),
    photos: createFakePhotos(),
    push: createFakePush(),
  } satisfies Services;

  function setConnected(isConnected: boolean) {
    server.isReachable = isConnected;
    connectionChanges.emit(isConnected);
  }
  return { server, services, setConnected };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
