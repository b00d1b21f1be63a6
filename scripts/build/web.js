import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { builtWebApp, inRoot } from '../lib/paths.js';
import { say } from '../lib/run.js';
import { expo } from './expo.js';

const compressible = /\.(js|css|html|json|webmanifest|svg|ttf|wasm|ico)$/;
const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** barcode-detector fetches its decoder from a CDN unless we serve the very release that it was built for. */
async function addBarcodeDecoder(folder) {
  const detector = createRequire(inRoot('client/package.json')).resolve('barcode-detector');
  const decoder = createRequire(detector).resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(decoder, path.join(folder, 'zxing_reader.wasm'));
}

async function addServiceWorker(folder) {
  const configFile = inRoot('client/service-worker.config.mjs');
  if (!existsSync(configFile)) return;
  const { default: config } = await import(pathToFileURL(configFile).href);
  const { generateSW } = await import('workbox-build');
  const swDest = path.join(folder, path.basename(config.swDest ?? 'sw.js'));
  const { warnings } = await generateSW({ ...config, globDirectory: folder, swDest });
  for (const warning of warnings) say(warning);
}

/** The server sends these copies as they are, so it never compresses while someone waits. */
async function addCompressedCopies(folder, { quick }) {
  const quality = { [zlib.constants.BROTLI_PARAM_QUALITY]: quick ? 3 : zlib.constants.BROTLI_MAX_QUALITY };
  const names = (await readdir(folder, { recursive: true })).filter((name) => compressible.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await brotli(bytes, { params: quality }));
      await writeFile(`${file}.gz`, await gzip(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }));
    }),
  );
}

export async function buildWebApp({ quick }) {
  // Built aside and then moved, so that a failed build leaves the last good one in place.
  const folder = inRoot('client/dist/web');
  await expo(['export', '--platform', 'web', '--output-dir', folder], { quiet: true, env: { NODE_ENV: 'production' } });
  await rm(path.join(folder, 'metadata.json'), { force: true });
  await addBarcodeDecoder(folder);
  await addServiceWorker(folder);
  await addCompressedCopies(folder, { quick });
  await rm(builtWebApp, { recursive: true, force: true });
  await rename(folder, builtWebApp);
}
