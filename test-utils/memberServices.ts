export function createTestMemberServices() {
  return { tokenStorage: {}, photos: {}, push: {} };
}
