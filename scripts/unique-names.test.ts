// Neither the compiler nor the running app notices these clashes: one of the two silently wins.
import { globSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";

const CLIENT_FILES = globSync("packages/client/src/**/*.{ts,tsx}", { exclude: ["**/*.test.*"] });

function repeatedNames(declaration: RegExp) {
  const declared = CLIENT_FILES.flatMap((path) =>
    Array.from(readFileSync(path, "utf8").matchAll(declaration), ([, name]) => ({ name, path })),
  );
  if (declared.length === 0) throw new Error(`Nothing in the client matches ${declaration}.`);
  return [...Map.groupBy(declared, ({ name }) => name).values()].filter((uses) => uses.length > 1).flat();
}

test("no two GraphQL operations of the client share a name, which is their key in the cache", () => {
  expect(repeatedNames(/graphql\(\s*`\s*(?:query|mutation)\s+(\w+)/g)).toEqual([]);
});

test("no two sets of texts share a namespace", () => {
  expect(repeatedNames(/defineText\(\s*"([^"]+)"/g)).toEqual([]);
});
