import '@expo/metro-runtime';
import './browserPolyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { App } from '@/App';
import { calendarService } from '@/services/calendar.service';
import { DeviceDatePicker } from '@/services/datePicker.service';
import { locationService } from '@/services/location.service';
import { networkService } from '@/services/network.service';
import { photoService } from '@/services/photos.service';
import { createPushService } from '@/services/push.service';
import { sharingService } from '@/services/sharing.service';
import { tokenStorage } from '@/services/tokenStorage.service';
import type { Services } from '@/services/types';
import { FakeDatePicker } from './services/FakeDatePicker';
import { FakeEventMap } from './services/FakeEventMap';
import { fakeCalendar, fakeSharing } from './services/fakeExternalApps';
import { fakePhotos } from './services/fakePhotos';
import { createFakePush } from './services/fakePush';
import { createFakeReminders } from './services/fakeReminders';
import { createFakeTokenStorage } from './services/fakeTokenStorage';

const isBrowser = Platform.OS === 'web';

// The server runs on the machine that serves the bundle, which a phone knows by its LAN address.
const bundlerHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${bundlerHost}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;

const push = createFakePush(createPushService(apiUrl));
// In the debugger's console: emitLiveMessage({ type: 'eventChanged', ids: null })
Object.assign(globalThis, { emitLiveMessage: push.emit });

const services: Services = {
  apiUrl,
  fetch: (request) => fetch(request),
  storage: AsyncStorage,
  network: networkService,
  openUrl: openURL,
  openSystemSettings: openSettings,
  sharing: isBrowser ? fakeSharing : sharingService,
  calendar: isBrowser ? fakeCalendar : calendarService,
  reminders: createFakeReminders(),
  DatePicker: isBrowser ? FakeDatePicker : DeviceDatePicker,
  EventMap: FakeEventMap,
  location: locationService,
  tokenStorage: isBrowser ? createFakeTokenStorage(AsyncStorage) : tokenStorage,
  photos: isBrowser ? fakePhotos : photoService,
  push,
};

registerRootComponent(() => <App services={services} />);
