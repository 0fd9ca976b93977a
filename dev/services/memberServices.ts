import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { photoService } from '../../services/photos.service';
import { createPushService } from '../../services/push.service';
import { tokenStorage } from '../../services/tokenStorage.service';
import type { Services } from '../../services/types';
import { fakePhotos } from './fakePhotos';
import { createFakePush } from './fakePush';
import { createFakeTokenStorage } from './fakeTokenStorage';

export function createDevMemberServices(
  apiUrl: string,
): Pick<Services, 'tokenStorage' | 'photos' | 'push'> {
  const isBrowser = Platform.OS === 'web';
  const push = createFakePush(createPushService(apiUrl));
  // In the debugger's console: emitLiveMessage({ type: 'eventChanged', ids: null })
  Object.assign(globalThis, { emitLiveMessage: push.emit });
  return {
    tokenStorage: isBrowser ? createFakeTokenStorage(AsyncStorage) : tokenStorage,
    photos: isBrowser ? fakePhotos : photoService,
    push,
  };
}
