import type { FileServices } from '../../src/services/files';
import { fileStandIns } from '../standIns/files';

export function browserFileServices(): FileServices {
  const standIns = fileStandIns();
  return {
    ...standIns,
    async pickFiles(count) {
      const files: Record<string, Uint8Array> = {};
      for (const file of await chooseFiles({ multiple: count === 'many' })) {
        files[file.name] = new Uint8Array(await file.arrayBuffer());
      }
      standIns.willPickFiles(files);
      return standIns.pickFiles(count);
    },
  };
}

export function chooseFiles(options: {
  multiple: boolean;
  accept?: string;
}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', ...options });

  return new Promise(resolve => {
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}
