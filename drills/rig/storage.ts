import { randomUUID } from "node:crypto";
import { rename, symlink, writeFile } from "node:fs/promises";
import { startS3Server } from "./s3-server.ts";

async function startFolder(folder: string) {
  /** Puts a plain file in the folder's place. Permissions would not stop a server that runs as root. */
  async function whileDown(work) {
    const elsewhere = `${folder}-${randomUUID()}`;
    await rename(folder, elsewhere);
    await writeFile(folder, "");
    try {
      return await work();
    } finally {
      // A link replaces the file in one step. In a gap between two, a retry could make a new, empty folder.
      await symlink(elsewhere, `${folder}-link`);
      await rename(`${folder}-link`, folder);
    }
  }
  return { settings: { FILES_FOLDER: folder }, whileDown, close: async () => {} };
}

async function startBucket(folder: string) {
  const server = await startS3Server(folder);
  async function whileDown(work) {
    server.line.down = true;
    server.line.cutConnections();
    try {
      return await work();
    } finally {
      server.line.down = false;
    }
  }
  return { ...server, whileDown };
}

/** Either way the files end up in the folder, where a drill can look at them. */
export const STORAGES = { folder: startFolder, bucket: startBucket };
