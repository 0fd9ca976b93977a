import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openSettings, openURL } from 'expo-linking';

import { App } from './App';
import { calendarService } from './services/calendar.service';
import { DeviceDatePicker } from './services/datePicker.service';
import { fetchBuffered } from './services/http.service';
import { locationService } from './services/location.service';
import { DeviceEventMap } from './services/map.service';
import { networkService } from './services/network.service';
import { photoService } from './services/photos.service';
import { createPushService } from './services/push.service';
import { reminderService } from './services/reminders.service';
import { sharingService } from './services/sharing.service';
import { tokenStorage } from './services/tokenStorage.service';
import type { Services } from './services/types';

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL is not set; expected the origin of the server');
}
const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL).origin;

const services: Services = {
  apiUrl,
  fetch: fetchBuffered,
  storage: AsyncStorage,
  network: networkService,
  openUrl: openURL,
  openSystemSettings: openSettings,
  sharing: sharingService,
  calendar: calendarService,
  reminders: reminderService,
  DatePicker: DeviceDatePicker,
  EventMap: DeviceEventMap,
  location: locationService,
  tokenStorage,
  photos: photoService,
  push: createPushService(apiUrl),
};

registerRootComponent(() => <App services={services} />);
