import { MAX_CACHE_BYTES } from '@/constants/limits';
import type { StorageService } from '@/services/types/device';

const KEY_PREFIX = 'cache:v1:';
/** A UTF-16 code unit takes at most 3 bytes, so each stored value stays under 500 KB. */
const CHUNK_LENGTH = 160_000;
const CHUNK_SEPARATOR = '#';

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) end -= 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

function getChunkKey(name: string, index: number): string {
  return `${KEY_PREFIX}${name}${CHUNK_SEPARATOR}${String(index).padStart(3, '0')}`;
}

/** Stores named texts in chunks, within `MAX_CACHE_BYTES`, under keys of their own. */
export class CacheStorage {
  /** The chunks known to be in storage, so that unchanged ones are not written again. */
  private storedChunks = new Map<string, string>();

  constructor(private readonly storage: StorageService) {}

  async readAll(): Promise<string[]> {
    const keys = (await this.listKeys()).sort();
    if (keys.length === 0) return [];
    const textsByName = new Map<string, string>();
    for (const [key, chunk] of await this.storage.multiGet(keys)) {
      const name = key.slice(0, key.lastIndexOf(CHUNK_SEPARATOR));
      textsByName.set(name, (textsByName.get(name) ?? '') + (chunk ?? ''));
      this.storedChunks.set(key, chunk ?? '');
    }
    return [...textsByName.values()];
  }

  /** Replaces the cache by those of `textsByName` that fit, taken in iteration order. */
  async replaceAll(textsByName: Map<string, string>): Promise<void> {
    const chunks = new Map<string, string>();
    let remainingBytes = MAX_CACHE_BYTES;
    for (const [name, text] of textsByName) {
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > remainingBytes) continue;
      remainingBytes -= byteCount;
      splitIntoChunks(text).forEach((chunk, index) => chunks.set(getChunkKey(name, index), chunk));
    }

    const staleKeys = (await this.listKeys()).filter((key) => !chunks.has(key));
    const changedChunks = [...chunks].filter(
      ([key, chunk]) => this.storedChunks.get(key) !== chunk,
    );
    this.storedChunks = new Map();
    if (staleKeys.length > 0) await this.storage.multiRemove(staleKeys);
    if (changedChunks.length > 0) await this.storage.multiSet(changedChunks);
    this.storedChunks = chunks;
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }
}
