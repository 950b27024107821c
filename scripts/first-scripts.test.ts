import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { expect, test } from "vitest";

const FIRST_SCRIPTS = ["apps/web/src/main.tsx", "apps/web/src/web-app.tsx"];
const STATIC_IMPORT = /^(?:import|export) (?!type )[^;=]*?from "(.+)";/gm;

/** A path for a file of ours, and its name for a library. */
function resolve(name, importer) {
  if (name.startsWith(".")) return join(dirname(importer), name);
  return name.replace(/^@hr\/rules\/(.*)/, "packages/rules/src/$1.ts").replace("@hr/client/", "packages/client/src/");
}

/** All that the entries import, each with the shortest chain of imports that leads to it. */
function importChains(entries) {
  const chains = new Map(entries.map((entry) => [entry, entry]));
  for (const [importer, chain] of chains) {
    if (!/\.tsx?$/.test(importer)) continue;
    for (const [, name] of readFileSync(importer, "utf8").matchAll(STATIC_IMPORT)) {
      const imported = resolve(name, importer);
      if (!chains.has(imported)) chains.set(imported, [chain, imported].join(" → "));
    }
  }
  return chains;
}

const chains = importChains(FIRST_SCRIPTS);

test("the web app's first scripts hold the expense list and its rules", () => {
  expect(chains.get("packages/rules/src/expenses/listing.ts")).toContain("expenses-screen.tsx");
});

test.each(["zod", "xstate"])("the web app's first scripts do not import %s", (library) => {
  expect(chains.get(library)).toBeUndefined();
});
