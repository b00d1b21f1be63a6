export { AttachButtons, AttachField } from './components/AttachButtons';
export { AttachedImage, markdownSourceOf } from './components/AttachedImage';
export { DraftFiles } from './components/DraftFiles';
export { DropZone } from './components/DropZone';
export { FileList } from './components/FileList';
export { Gallery } from './components/Gallery';
export { type Attach, uploadsOf, useAttach } from './hooks/useAttach';
export { type ShownFile, toShownFile, useRecordFiles } from './hooks/useRecordFiles';
export { useRemoveAttachment } from './services/api';
