import type { UploadFields } from '@schooldesk/contract/attachments/schemas';
import type { Topic } from '@schooldesk/contract/live/topics';
import type { StoredFile } from '../files/types';
import type { NewUpload } from './types';

const TOPIC_OF: Record<UploadFields['parentType'], Topic> = {
  ticket: 'tickets',
  request: 'requests',
  article: 'articles',
};

/** The item that uploads a kept file. The attachment takes the file's id. */
export function uploadOf(file: StoredFile, target: Omit<UploadFields, 'id' | 'fileName'>, link?: string): NewUpload {
  return {
    key: file.id,
    lane: target.parentId,
    topic: TOPIC_OF[target.parentType],
    endpoint: 'POST /attachments',
    body: { id: file.id, fileName: file.name, ...target },
    file,
    label: file.name,
    link,
  };
}
