import type { FileService, PickedFile } from '../../src/context/services';

async function downloadFile(fileName: string, json: string): Promise<boolean> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

async function chooseFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file
    ? { sizeBytes: file.size, readText: () => file.text(), release: async () => {} }
    : null;
}

/** A download stands in for the share sheet, and a file input for the file picker. */
export const browserFiles: FileService = { shareJsonFile: downloadFile, pickJsonFile: chooseFile };
