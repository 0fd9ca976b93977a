export function createDevMemberServices(apiUrl: string): {
  tokenStorage: object;
  photos: object;
  push: object;
} {
  return { tokenStorage: {}, photos: {}, push: { apiUrl } };
}
