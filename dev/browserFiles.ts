import type { FileExchange } from '../test/fakes/backupFiles';

/** Opens the browser's file chooser. Resolves to null on cancel. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserFileExchange: FileExchange = {
  pickFile: async () => {
    const file = await chooseFile('');
    return file && new Uint8Array(await file.arrayBuffer());
  },
  exportFile: (fileName, bytes) => {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/zip' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
