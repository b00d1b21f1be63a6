export { useDraft, type Draft } from './drafts/useDraft';
export { useFileUri, useKeepFile, useSaveKeptFile } from './files/hooks';
export type { PickedFile, StoredFile } from './files/types';
export {
  useIsHeld,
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
export type { Hold, NewChange, NewItem, OutboxItem, Outcome } from './outbox/types';
export { uploadOf } from './outbox/uploads';
export { useApiPages, useApiQuery, usePrefetch, useRefresh } from './reading/hooks';
export { mutationHook } from './reading/mutationHook';
export { useApiMutation } from './reading/useApiMutation';
export { useKeepSaved } from './reading/useKeepSaved';
