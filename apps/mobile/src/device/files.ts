import type { FileData } from '@ivf/contract/files';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

/** A file that the user has chosen. Its size is known before it is read. */
export interface Picked {
  size: number;
  read: () => Promise<FileData>;
}

function pickedAt(uri: string, name: string, type: string): Picked {
  const file = new File(uri);
  return {
    size: file.size,
    async read() {
      const bytes = await file.bytes();
      // The picker's copy lies unencrypted in the app's cache.
      file.delete();
      return { name, type, bytes };
    },
  };
}

/** Null if she backs out. `types` are media types. */
export async function pickFile(types: string[]): Promise<Picked | null> {
  const asset = (await getDocumentAsync({ type: types })).assets?.[0];
  return asset ? pickedAt(asset.uri, asset.name, asset.mimeType ?? '') : null;
}

export async function pickPhoto(from: 'camera' | 'library'): Promise<Picked | null> {
  if (from === 'camera') await requestCameraPermissionsAsync();
  const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: 'images', quality: 0.8 })).assets?.[0];
  return asset
    ? pickedAt(asset.uri, asset.fileName ?? 'photo.jpg', asset.mimeType ?? 'image/jpeg')
    : null;
}

/** React Native's Blob cannot be made from bytes, and Expo's fetch takes anything that gives them. */
export function formPart({ name, type, bytes }: FileData): Blob {
  return { name, type, bytes: () => Promise.resolve(bytes) } as unknown as Blob;
}

const shared = (): Directory => new Directory(Paths.cache, 'shared');

/** What she shared lies unencrypted. It cannot go at once, since the other app may still be reading. */
export function forgetSavedFiles(): void {
  if (shared().exists) shared().delete();
}

/** Opens the share sheet, from which she saves, prints or opens it. */
export async function saveFile({ name, type, bytes }: FileData): Promise<void> {
  forgetSavedFiles();
  shared().create();
  const file = new File(shared(), name.replace(/[/\\]/g, '_'));
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: type });
}
