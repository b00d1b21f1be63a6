export { useDraft, type Draft } from './drafts/useDraft';
export { useFileUri, useKeepFile } from './files/hooks';
export type { PickedFile, StoredFile } from './files/types';
export {
  useOutbox,
  useParked,
  usePending,
  useUnsent,
  useUnsentCount,
  useUploadProgress,
  useUploads,
  type ItemOf,
  type UploadItem,
} from './outbox/hooks';
export type { NewChange, NewItem, OutboxItem, Outcome } from './outbox/types';
export { uploadOf } from './outbox/uploads';
export { useApiPages, useApiQuery, usePrefetch, useRefresh } from './reading/hooks';
export { mutationHook } from './reading/mutationHook';
export { useApiMutation } from './reading/useApiMutation';
export { useKeepSaved } from './reading/useKeepSaved';
