import { createHash } from "node:crypto";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT = join(import.meta.dirname, "../../..");
const SOURCES = ["apps/server/src/**/*.ts", "packages/rules/src/**/*.ts", "package-lock.json"];

function fingerprint(): string {
  const hash = createHash("sha256").update(process.versions.tz ?? "");
  for (const path of globSync(SOURCES, { cwd: ROOT }).toSorted()) hash.update(readFileSync(join(ROOT, path)));
  return hash.digest("base64url").slice(0, 12);
}

/** Changes with the code, its libraries and the time zone data, so that no upgrade trusts what an older server cached. */
export const RELEASE = fingerprint();
