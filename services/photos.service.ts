import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@/constants/memberLimits';

import type { PhotoService } from './types/members';

const JPEG_QUALITY = 0.82;
/** In the document directory, because the system may empty the cache under a stored draft. */
const DIRECTORY_NAME = 'draft-photos';

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Always re-encodes, which converts HEIC, applies the rotation and drops the metadata. */
export async function encodeDownscaledJpeg(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's dimensions can be zero or unrotated, so the decoded image is measured.
    let image = await context.renderAsync();
    const longerEdge = image.width >= image.height ? 'width' : 'height';
    if (image[longerEdge] > MAX_PHOTO_EDGE_PX) {
      const original = image;
      image = await context.resize({ [longerEdge]: MAX_PHOTO_EDGE_PX }).renderAsync();
      original.release();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result;
  } finally {
    context.release();
  }
}

export const photoService: PhotoService = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
  async importPhoto(sourceUri) {
    const file = new File((await encodeDownscaledJpeg(sourceUri)).uri);
    if (file.size > MAX_PHOTO_BYTES) {
      throw new Error(`The photo has ${file.size} bytes; expected at most ${MAX_PHOTO_BYTES}`);
    }
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    await file.move(directory);
    return file.name;
  },
  getUri: (fileName) => getPhotoFile(fileName).uri,
  deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
  uploadPhoto: (fileName, { url, headers, signal, onProgress }) =>
    getPhotoFile(fileName).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
