export function useMemberLifecycle(): void {}
