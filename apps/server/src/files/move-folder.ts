import { createHash } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import { join, sep } from "node:path";
import pLimit from "p-limit";
import { diskFileStore, nullIfMissing, type FileStore } from "./file-store.ts";

/** Every key starts with it. */
const ROOT = "org";
const FILES_AT_ONCE = 8;

/** By then the bucket is down or full, and each further file would only wait for its retries. */
const MAX_FAILURES = 20;

export interface MoveReport {
  total: number;
  copied: number;
  alreadyThere: number;
  /** A running server deleted them meanwhile. */
  gone: number;
  failures: { key: string; reason: string }[];
}

interface MoveOptions {
  /** Deletes each file from the folder once its copy has been checked. */
  deleteOriginals?: boolean;
  onProgress?: (report: MoveReport) => void;
}

/** The store's own `list` passes over a folder that it may not read. Here that must be an error. */
async function keysIn(folder: string): Promise<string[]> {
  const keys: string[] = [];
  for (const path of await readdir(join(folder, ROOT), { recursive: true })) {
    const entry = await stat(join(folder, ROOT, path)).catch(nullIfMissing);
    if (entry?.isFile() && !path.endsWith(".part")) keys.push(`${ROOT}/${path.replaceAll(sep, "/")}`);
  }
  return keys;
}

async function checksumOf(store: FileStore, key: string): Promise<string | null> {
  const file = await store.open(key);
  if (!file) return null;
  const hash = createHash("sha256");
  for await (const piece of file.stream) hash.update(piece);
  return hash.digest("hex");
}

async function copyAndCheck(from: FileStore, to: FileStore, key: string): Promise<"copied" | "alreadyThere" | "gone"> {
  const original = await checksumOf(from, key);
  if (original !== null && original === (await checksumOf(to, key))) return "alreadyThere";

  const file = await from.open(key);
  if (!file) return "gone";
  await to.write(key, file.stream);
  if (original !== (await checksumOf(to, key))) throw new Error("The copy differs from the original.");
  return "copied";
}

/** Keeps no record of its own: what is done is read from the target, so it can be stopped and run again. */
export async function moveFolder(folder: string, target: FileStore, options: MoveOptions = {}): Promise<MoveReport> {
  const source = diskFileStore(folder);
  const keys = await keysIn(folder);
  const report: MoveReport = { total: keys.length, copied: 0, alreadyThere: 0, gone: 0, failures: [] };

  // What the target lacks goes first, since servers may already be asking for it there.
  const present = new Set((await target.list(ROOT)).map(({ key }) => key));
  keys.sort((a, b) => Number(present.has(a)) - Number(present.has(b)));

  await pLimit(FILES_AT_ONCE).map(keys, async (key) => {
    if (report.failures.length >= MAX_FAILURES) return;
    try {
      const outcome = await copyAndCheck(source, target, key);
      if (options.deleteOriginals) await source.remove(key);
      report[outcome]++;
    } catch (error) {
      report.failures.push({ key, reason: error instanceof Error ? error.message : String(error) });
    }
    options.onProgress?.(report);
  });
  return report;
}
