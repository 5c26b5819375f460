import type { KeyValueStore } from '../../src/services/core';
import { type Question, type SharedFile } from '../../src/services/phone';
import { bytesOf } from '../standIns/phone';
import { memoryStore } from '../standIns/storage';

/** A store that is kept in the browser's localStorage. */
export function browserStore(name: string): KeyValueStore {
  const prefix = `${name}:`;
  const kept = Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, value]) => [key.slice(prefix.length), value] as const);

  const store = memoryStore(new Map(kept));
  store.addOnValueChangedListener(key => {
    const value = store.getString(key);
    if (value === undefined) {
      localStorage.removeItem(prefix + key);
    } else {
      localStorage.setItem(prefix + key, value);
    }
  });
  return store;
}

export function confirmInDialog(question: Question): Promise<boolean> {
  const dialog = document.body.appendChild(document.createElement('dialog'));

  function add(tag: string, text: string): HTMLElement {
    const element = dialog.appendChild(document.createElement(tag));
    element.textContent = text;
    return element;
  }

  add('h2', question.title);
  add('p', question.message);
  add('button', question.cancelLabel).onclick = () => dialog.close();
  add('button', question.confirmLabel).onclick = () => dialog.close('yes');
  dialog.showModal();

  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'yes');
    };
  });
}

export async function downloadFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([await bytesOf(content)], { type: mimeType }),
  );
  link.download = name;
  link.click();
}
