import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { filmLabel, LABELS } from './lookup-labels.ts';
import { expect, signIn, test } from './support';

const video = path.join(tmpdir(), `schooldesk-camera-${process.pid}.y4m`);

test.use({
  launchOptions: [
    ({ launchOptions }, use) => {
      const camera = [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      return use({ ...launchOptions, args: [...(launchOptions.args ?? []), ...camera] });
    },
    { scope: 'worker' },
  ],
});
test.afterAll(() => rm(video, { force: true }));

test('the camera reads QR, Code 128 and Code 39 labels, with a decoder from our own server', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await signIn(page, 'technician', '/lookup');
  for (const [tag, rows] of Object.entries(LABELS)) {
    await filmLabel(video, rows);
    await page.getByRole('button', { name: 'Scan a barcode' }).click();
    await expect(page.getByText(tag, { exact: true })).toBeVisible();
  }
});
