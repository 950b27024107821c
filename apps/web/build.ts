// Bundles the web app, adds the service worker that opens it offline, and compresses it for the server.
import { execFileSync } from "node:child_process";
import { globSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { generateSW } from "workbox-build";

execFileSync("expo", ["export", "--platform", "web"], {
  stdio: "inherit",
  env: {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
    EXPO_UNSTABLE_TREE_SHAKING: "1",
  },
});

await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*.{html,js,css,svg,png}"],
  globIgnores: [],
  swDest: "dist/service-worker.js",
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /^_expo\//,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/(files|feeds|graphql|healthz|licences|sso)\b/],
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});

await Promise.all(
  globSync("dist/**/*.{html,js,css,svg}").map(async (path) => {
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  }),
);
