import { randomUUID } from "node:crypto";
import { glob, mkdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Keys are made by the server from ids, never from what a person typed. */
export interface FileStore {
  write: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Null if there is no such file. */
  read: (key: string) => Promise<Buffer | null>;
  remove: (key: string) => Promise<void>;
  /** Removes the files under a prefix that were written before that instant. */
  removeOlderThan: (prefix: string, instant: Date) => Promise<void>;
}

export function diskFileStore(folder: string): FileStore {
  return {
    async write(key, bytes) {
      const path = join(folder, key);
      const unfinished = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      // A reader sees the whole file or none, also after a crash.
      await writeFile(unfinished, bytes, { flush: true, mode: 0o600 });
      await rename(unfinished, path);
    },
    read: (key) =>
      readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(join(folder, key), { force: true }),
    async removeOlderThan(prefix, instant) {
      for await (const key of glob(`${prefix}/**/*`, { cwd: folder })) {
        const entry = await stat(join(folder, key));
        if (entry.isFile() && entry.mtime < instant) await rm(join(folder, key), { force: true });
      }
    },
  };
}
