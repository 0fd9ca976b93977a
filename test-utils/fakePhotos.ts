import type { UploadOptions } from '@/services/types/members';

import { createId } from './factories';

export function createFakePhotos() {
  const fileNames = new Set<string>();
  return {
    fileNames,
    pickPhotos: jest.fn(async (_maxCount: number): Promise<string[]> => []),
    importPhoto: jest.fn(async (sourceUri: string) => {
      fileNames.add(sourceUri);
      return sourceUri;
    }),
    getUri: (fileName: string) => `file:///${fileName}`,
    deletePhoto: (fileName: string) => void fileNames.delete(fileName),
    uploadPhoto: jest.fn(async (_fileName: string, _options: UploadOptions) => ({
      status: 201,
      body: JSON.stringify({ id: createId('photo') }),
    })),
  };
}
