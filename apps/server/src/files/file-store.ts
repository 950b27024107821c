import { randomUUID } from "node:crypto";
import { createReadStream, type Stats } from "node:fs";
import { glob, mkdir, open, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join, sep } from "node:path";
import type { Readable } from "node:stream";
import pLimit from "p-limit";
import { StartupError } from "../startup-error.ts";

/** A file's bytes, whole or piece by piece. */
export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

export interface StoredFile {
  key: string;
  writtenAt: Date;
}

/** Keys are made by the server from ids, never from what a person typed. */
export interface FileStore {
  write: (key: string, content: FileContent) => Promise<void>;
  /** Null if there is no such file. */
  read: (key: string) => Promise<Buffer | null>;
  /** Like `read`, without holding the file in memory. */
  open: (key: string) => Promise<{ size: number; stream: Readable } | null>;
  sizeOf: (key: string) => Promise<number | null>;
  /** The files under a prefix, oldest first. */
  list: (prefix: string) => Promise<StoredFile[]>;
  remove: (key: string) => Promise<void>;
  /** Removes the files under a prefix that were written before that instant. */
  removeOlderThan: (prefix: string, instant: Date) => Promise<void>;
}

// A flush blocks one of Node's four I/O threads, which checking a session token needs too.
const twoAtOnce = pLimit(2);

async function writeToDisk(path: string, content: FileContent): Promise<void> {
  const file = await open(path, "w", 0o600);
  try {
    await writeFile(file, content);
    await twoAtOnce(() => file.sync());
  } finally {
    await file.close();
  }
}

export function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

export function diskFileStore(folder: string): FileStore {
  const entryOf = (key: string): Promise<Stats | null> => stat(join(folder, key)).catch(nullIfMissing);
  const remove = (key: string): Promise<void> => rm(join(folder, key), { force: true });

  async function list(prefix: string): Promise<StoredFile[]> {
    const files: StoredFile[] = [];
    for await (const key of glob(`${prefix}/**/*`, { cwd: folder })) {
      const entry = await entryOf(key);
      if (entry?.isFile()) files.push({ key: key.replaceAll(sep, "/"), writtenAt: entry.mtime });
    }
    return files.sort((a, b) => a.writtenAt.getTime() - b.writtenAt.getTime());
  }

  return {
    async write(key, content) {
      const path = join(folder, key);
      const unfinished = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      // A reader sees the whole file or none, also after a crash.
      try {
        await writeToDisk(unfinished, content);
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
    },
    read: (key) => readFile(join(folder, key)).catch(nullIfMissing),
    async open(key) {
      const entry = await entryOf(key);
      return entry && { size: entry.size, stream: createReadStream(join(folder, key)) };
    },
    sizeOf: async (key) => (await entryOf(key))?.size ?? null,
    list,
    remove,
    async removeOlderThan(prefix, instant) {
      for (const { key, writtenAt } of await list(prefix)) {
        if (writtenAt < instant) await remove(key);
      }
    },
  };
}

export async function checkWritable(files: FileStore): Promise<void> {
  const key = `start-${randomUUID()}`;
  await files.write(key, new Uint8Array(1)).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`FILES_FOLDER cannot be written to (${error.code}): name a folder that this user owns.`);
  });
  await files.remove(key);
}
