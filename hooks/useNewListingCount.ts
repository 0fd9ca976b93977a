export function useNewListingCount(): number {
  return 0;
}
