import { API_HEADER } from '@schooldesk/contract/api';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileVault, StoredFile } from './types';

const database = createStore('schooldesk-files', 'files');

async function read(scope: string, { id }: StoredFile): Promise<ArrayBuffer> {
  const bytes = await get<ArrayBuffer>(`${scope}/${id}`, database);
  if (!bytes) throw new Error('The file is no longer on the device.');
  return bytes;
}

const blobOf = async (scope: string, file: StoredFile) => new Blob([await read(scope, file)], { type: file.mimeType });

export const fileVault: FileVault = {
  async keep(scope, id, { uri, blob }) {
    // A picked File only points at the disk, and breaks when the original is moved or edited.
    const bytes = await (blob ?? (await fetch(uri))).arrayBuffer();
    await set(`${scope}/${id}`, bytes, database);
  },

  async list(scope) {
    const names = await keys<string>(database);
    return names.filter((name) => name.startsWith(`${scope}/`)).map((name) => name.slice(scope.length + 1));
  },

  remove: (scope, id) => del(`${scope}/${id}`, database),

  read,

  async open(scope, file) {
    const uri = URL.createObjectURL(await blobOf(scope, file));
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  // XMLHttpRequest, because fetch reports no progress of an upload.
  async upload(scope, file, { url, headers, fields, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await blobOf(scope, file), file.name);
    signal.throwIfAborted();

    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / Math.max(1, total));
    signal.addEventListener('abort', () => request.abort());
    await new Promise((resolve) => {
      request.onloadend = resolve;
      request.send(form);
    });
    const marked = request.getResponseHeader(API_HEADER) !== null;
    return { status: request.status, marked, text: request.responseText };
  },
};
