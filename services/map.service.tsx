export function DeviceEventMap(): null {
  return null;
}
