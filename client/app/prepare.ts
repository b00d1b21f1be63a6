// zod probes for `eval` when it builds a schema, which the content security policy reports. It reads this global as it
// loads, so the setting needs no import of zod.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

// Chromium offers to install the app soon after it loads, before `modules/install` has been downloaded.
globalThis.addEventListener?.('beforeinstallprompt', (installOffer) => Object.assign(globalThis, { installOffer }));
