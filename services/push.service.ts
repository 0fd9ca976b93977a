export function createPushService(apiUrl: string): object {
  return { apiUrl };
}
