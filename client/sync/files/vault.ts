import { API_HEADER } from '@schooldesk/contract/api';
import { noop } from 'es-toolkit';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { FileVault, StoredFile } from './types';

// Paths are built afresh each time, because iOS moves an app's folder when it updates.
const folderOf = (scope: string, ...id: string[]) =>
  new Directory(Paths.document, 'unsent', scope.replace(/[^\w.-]/g, '_'), ...id);

/** The user's name for it travels as a field, and stays out of paths and part headers. Image loaders need the ending. */
const fileOf = (scope: string, { id, name }: Pick<StoredFile, 'id' | 'name'>) =>
  new File(folderOf(scope, id), `file${/\.\w{1,8}$/.exec(name)?.[0] ?? ''}`);

export const fileVault: FileVault = {
  async keep(scope, id, { uri, name }) {
    folderOf(scope, id).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(fileOf(scope, { id, name }), { overwrite: true });
  },

  list(scope) {
    const folder = folderOf(scope);
    return Promise.resolve(folder.exists ? folder.list().map(({ name }) => name) : []);
  },

  remove(scope, id) {
    const folder = folderOf(scope, id);
    if (folder.exists) folder.delete();
    return Promise.resolve();
  },

  read: (scope, file) => fileOf(scope, file).arrayBuffer(),

  open: (scope, file) => Promise.resolve({ uri: fileOf(scope, file).uri, close: noop }),

  async upload(scope, file, { url, headers, fields, signal, onProgress }) {
    const result = await fileOf(scope, file).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(1, totalBytes)),
    });
    const marked = Object.keys(result.headers).some((name) => name.toLowerCase() === API_HEADER);
    return { status: result.status, marked, text: result.body };
  },
};
