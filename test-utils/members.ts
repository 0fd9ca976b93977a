import { fireEvent, screen } from '@testing-library/react-native';

import { FakeMembersApi, MEMBER, PASSWORD } from './fakeMembersApi';
import { advanceTime, pressControl } from './renderApp';
import { createTestPhone, type TestPhone } from './testPhone';

export function createGuestPhone() {
  const phone = createTestPhone();
  return { ...phone, api: new FakeMembersApi(phone.server) };
}

/** A phone on which `profile` signed in during an earlier launch. */
export async function createMemberPhone(profile = MEMBER) {
  const phone = createGuestPhone();
  const { token } = phone.api.createSession({ ...profile });
  phone.services.storage.values.set('hasLaunched:v1', 'true');
  await phone.services.tokenStorage.write({ token, userId: profile.userId });
  return phone;
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Presses the last button named `name`, where a tab or a covered button shares that name. */
export async function pressButton(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime();
  await advanceTime();
}

export async function submitSignIn({ email = MEMBER.email, password = PASSWORD } = {}) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await advanceTime();
}

export async function addPhotos(phone: TestPhone, ...fileNames: string[]) {
  phone.services.photos.pickPhotos.mockResolvedValueOnce(fileNames);
  await pressControl('Add photos');
}

/** Opens Compose from the Feed. An empty list has a second button of that name. */
export function openCompose() {
  return pressButton('Write a post');
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getRowIndex(element: ReturnType<typeof screen.getByText> | null): number {
  if (element === null) throw new Error('Expected the post card to be inside a FlashList cell');
  return element.props.target === 'Cell' ? element.props.index : getRowIndex(element.parent);
}

/** The accessibility labels of the post cards, from the top. */
export function getPostLabels(): string[] {
  return screen
    .queryAllByLabelText(/^(Isarspatz|Donaukind) · /)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((card) => card.props.accessibilityLabel);
}
