import type {
  CalendarService,
  DatePickerComponent,
  NetworkService,
  SharingService,
  StorageService,
} from './device';
import type { PhotoService, PushService, TokenStorage } from './members';
import type { LocationService, MapComponent } from './radar';
import type { ReminderService } from './reminders';

/** Everything that needs a phone or a network. Each entry point hands in its own set. */
export interface Services {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  storage: StorageService;
  network: NetworkService;
  openUrl: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
  sharing: SharingService;
  calendar: CalendarService;
  reminders: ReminderService;
  DatePicker: DatePickerComponent;
  EventMap: MapComponent;
  location: LocationService;
  tokenStorage: TokenStorage;
  photos: PhotoService;
  push: PushService;
}
