/** Workbox options. The worker holds the app's own files and nothing else: no rule matches /api. */
export default {
  swDest: 'sw.js',
  globPatterns: ['**/*.{html,js,css,json,webmanifest,ico,png,svg,ttf,woff2,wasm}'],
  // Workbox leaves out node_modules by default, and Expo exports fonts under that name.
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  importScripts: ['/notification-taps.js'],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api(\/|\?|$)/],
  // An open page has all of its code by then and keeps running it, so a new release can take over at once.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
};
