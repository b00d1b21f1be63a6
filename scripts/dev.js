import { expo } from './build/expo.js';
import { installIfStale } from './lib/install.js';
import { isStopping, main, run, stopChildren, tool } from './lib/run.js';

const serverPort = process.env.SCHOOLDESK_PORT ?? '8080';
const serverUrl = process.env.SCHOOLDESK_SERVER_URL ?? `http://localhost:${serverPort}`;
const expoPort = process.env.RCT_METRO_PORT ?? '8081';
/** Expo downloads React Native's debugger as it starts, which is of no use without a terminal to open it from. */
const unattended = process.stdin.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };

await main(async () => {
  await installIfStale();
  // The demo is kept on disk, so that a reload of the server signs nobody out.
  const demo = ['server/cli/main.ts', 'demo', '--data', '.dev-data', ...process.argv.slice(2)];
  const server = run([...tool('tsx'), 'watch', '--clear-screen=false', ...demo], {
    env: { SCHOOLDESK_PORT: serverPort, SCHOOLDESK_DEV_ORIGIN: `http://localhost:${expoPort}` },
    // The keyboard belongs to Expo.
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const app = expo(['start', '--port', expoPort], {
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl, SCHOOLDESK_SERVER_URL: serverUrl, ...unattended },
  });

  try {
    await Promise.race([server, app]);
  } catch (error) {
    if (!isStopping()) throw error;
  } finally {
    stopChildren();
  }
});
