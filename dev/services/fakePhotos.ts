import { randomUUID } from 'expo-crypto';

import { encodeDownscaledJpeg, photoService } from '@/services/photos.service';
import type { PhotoService } from '@/services/types/members';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser has no file system, so each photo is a data URL in localStorage. */
export const fakePhotos: PhotoService = {
  pickPhotos: photoService.pickPhotos,
  async importPhoto(sourceUri) {
    const { uri } = await encodeDownscaledJpeg(sourceUri);
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(fileName, await readAsDataUrl(await fetchBlob(uri)));
    return fileName;
  },
  getUri: (fileName) => localStorage.getItem(fileName) ?? '',
  deletePhoto: (fileName) => localStorage.removeItem(fileName),
  async uploadPhoto(fileName, { url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await fetchBlob(fakePhotos.getUri(fileName)), fileName);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`POST ${url} failed`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
