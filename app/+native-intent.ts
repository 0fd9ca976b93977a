import { resolveShareUrl } from '@/utils/entries';

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveShareUrl(path);
}
