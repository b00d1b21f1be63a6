export { contentPath, writePart } from './disk';
export { makeMessageFilesInternal, removeMessageFiles } from './messageFiles';
export { attachmentsModule } from './module';
export type { FileRule } from './parent';
export { listAttachments } from './queries';
export { addAttachment } from './service';
export { finishContent, reserveStorage } from './store';
