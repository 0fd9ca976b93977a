export function FakeEventMap(): null {
  return null;
}
