import { read, type Route, SIGNED_IN, write } from '../../platform/http/routes';
import { Problem } from '../../platform/problem';
import { countAgainstLimit } from '../../platform/userLimits';
import { contentPath, thumbnailPath } from './disk';
import { sendDownload } from './download';
import { eraseIfLoose } from './looseFiles';
import type { FileRules } from './parent';
import { visibleAttachment } from './policy';
import { receiveUpload } from './receive';
import { addAttachment, removeAttachment } from './service';
import { reserveStorage } from './store';

/** Each file takes a row and a place on disk, however small it is. */
const LEAST_COUNTED_KILOBYTES = 100;

const uploadTo = (rules: FileRules, storageKey: string) =>
  write('POST /attachments', SIGNED_IN, {
    prepare: (call) => receiveUpload(call, storageKey),
    payload: ({ fields, content, digest }) => ({ ...fields, fileName: content.fileName, digest }),
    async apply(change, { prepared: { fields, content } }) {
      const kilobytes = Math.max(Math.ceil(content.sizeBytes / 1024), LEAST_COUNTED_KILOBYTES);
      await countAgainstLimit(change, 'fileGigabytesADay', kilobytes);
      return addAttachment(change, rules[fields.parentType], fields, content);
    },
    answer: async (call, id: string) => (await visibleAttachment(call, rules, id)).attachment,
  });

/**
 * Erases the stored bytes after a repeat or a refusal. Any other error may follow a commit, so the sweep checks later.
 */
const upload = (rules: FileRules): Route => ({
  key: 'POST /attachments',
  access: SIGNED_IN,
  async handle(call) {
    const storageKey = await reserveStorage(call.platform);
    try {
      const answer = await uploadTo(rules, storageKey).handle(call);
      await eraseIfLoose(call.platform, storageKey);
      return answer;
    } catch (error) {
      if (error instanceof Problem) await eraseIfLoose(call.platform, storageKey);
      throw error;
    }
  },
});

// Each file's parent decides who may reach it.
export const attachmentRoutes = (rules: FileRules) => [
  upload(rules),

  read('GET /attachments/:id/content', SIGNED_IN, async (call) => {
    const { attachment } = await visibleAttachment(call, rules, call.params.id);
    return sendDownload(call.reply, contentPath(call.platform.filesDir, attachment.storageKey), attachment);
  }),

  read('GET /attachments/:id/thumbnail', SIGNED_IN, async (call) => {
    const { attachment } = await visibleAttachment(call, rules, call.params.id);
    if (attachment.width === null) throw Problem.notFound('Thumbnail');
    const file = thumbnailPath(call.platform.filesDir, attachment.storageKey);
    return sendDownload(call.reply, file, { fileName: 'thumbnail.webp', mimeType: 'image/webp' });
  }),

  write('DELETE /attachments/:id', SIGNED_IN, {
    apply: (change, { params }) => removeAttachment(change, rules, params.id),
  }),
];
