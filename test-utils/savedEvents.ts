import type { EventDetail } from '@/store/api/generated';

import { buildEvent, NOW, toEventSummary } from './factories';
import { pressControl, renderApp } from './renderApp';
import { storeFavourite } from './storedData';
import { createTestPhone, type TestPhone } from './testPhone';

export const JAZZ_EVENT = buildEvent({ id: 'jazz', title: 'Jazznacht' });

export function createPhoneWithSavedEvent(event = JAZZ_EVENT) {
  const phone = createTestPhone();
  storeFavourite(phone, { itemType: 'event', snapshot: event });
  return phone;
}

export function changeEvent(phone: TestPhone, overrides: Partial<EventDetail>) {
  const event = toEventSummary({ ...JAZZ_EVENT, ...overrides });
  phone.server.contentChanges = [
    { itemType: 'event', itemId: event.id, status: event.status, event, changedAt: NOW },
  ];
}

export async function openSavedList(phone: TestPhone) {
  await renderApp(phone, { url: '/feed' });
  await pressControl('Saved list');
}
