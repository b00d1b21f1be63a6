export { contentPath, writePart } from './disk';
export { makeMessageFilesInternal, removeFilesOf } from './messageFiles';
export type { FileRule, Parent } from './parent';
export { listAttachments } from './queries';
export { addAttachment } from './service';
export { finishContent, reserveStorage } from './store';
export { eraseUnheldFiles } from './unheldFiles';
