import { ConfirmHost } from './confirm';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** A bottom sheet on phones and a dialog on larger screens. Its content mounts afresh each time it opens. */
export function Sheet({ visible = true, ...frame }: SheetFrameProps & { visible?: boolean }) {
  return visible ? <SheetFrame overlay={<ConfirmHost />} {...frame} /> : null;
}
