import type { FileData } from '@ivf/contract/files';
import type { Picked } from './files';

function pickedOf(file: File): Picked {
  const { name, type, size } = file;
  return {
    size,
    read: async () => ({ name, type, bytes: new Uint8Array(await file.arrayBuffer()) }),
  };
}

function choose(
  options: Pick<Partial<HTMLInputElement>, 'accept' | 'capture'>,
): Promise<Picked | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () =>
      resolve(input.files?.[0] ? pickedOf(input.files[0]) : null);
    input.click();
  });
}

export function pickFile(types: string[]): Promise<Picked | null> {
  return choose({ accept: types.join() });
}

export function pickPhoto(from: 'camera' | 'library'): Promise<Picked | null> {
  return choose({ accept: 'image/*,.heic', ...(from === 'camera' && { capture: 'environment' }) });
}

export function formPart({ name, type, bytes }: FileData): Blob {
  return new File([bytes as Uint8Array<ArrayBuffer>], name, { type });
}

export function saveFile(file: FileData): Promise<void> {
  const href = URL.createObjectURL(formPart(file));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}

/** A download is the browser's. */
export function forgetSavedFiles(): void {}
