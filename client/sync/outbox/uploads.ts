import type { UploadFields } from '@schooldesk/contract/attachments/schemas';
import type { StoredFile } from '../files/types';
import type { NewUpload } from './types';

/** The item that uploads a kept file. The attachment takes the file's id. */
export function uploadOf(file: StoredFile, target: Omit<UploadFields, 'id' | 'fileName'>, link?: string): NewUpload {
  return {
    key: file.id,
    lane: target.parentId,
    endpoint: 'POST /attachments',
    body: { id: file.id, fileName: file.name, ...target },
    file,
    label: file.name,
    link,
  };
}
