import { Refusal } from "@hr/rules/refusals/refusal";
import type { FileStore } from "./file-store.ts";

/**
 * Stores files, and then runs the transaction that names them, so that a slow disk holds no lock. A refusal removes them
 * again. After a fault the transaction may still have committed, so they are left to `removeOrphanedFiles`.
 */
export async function storeThen<Result>(
  store: FileStore,
  files: { key: string; bytes: Uint8Array }[],
  save: () => Promise<Result>,
): Promise<Result> {
  for (const { key, bytes } of files) await store.write(key, bytes);
  try {
    return await save();
  } catch (error) {
    if (error instanceof Refusal) for (const { key } of files) await store.remove(key);
    throw error;
  }
}
