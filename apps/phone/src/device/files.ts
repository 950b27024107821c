import type { Files, KeptFile } from "@hr/client/device/device.ts";
import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

const folder = new Directory(Paths.document, "kept");

/** Pickers leave files in the cache folder, which the system may empty at any time. */
export async function keepFile(uri: string, name: string, mediaType: string): Promise<KeptFile> {
  // An image is drawn by its extension.
  const key = `${randomUUID()}${Paths.extname(name)}`;
  folder.create({ idempotent: true });
  await new File(uri).move(new File(folder, key));
  return { key, name, mediaType, bytes: new File(folder, key).size };
}

export const files: Files = {
  async pick({ mediaTypes, multiple }) {
    const { assets } = await getDocumentAsync({ type: mediaTypes, multiple, copyToCacheDirectory: true });
    return Promise.all((assets ?? []).map(({ uri, name, mimeType }) => keepFile(uri, name, mimeType ?? "")));
  },
  has: async ({ key }) => new File(folder, key).exists,
  uriOf: async ({ key }) => new File(folder, key).uri,
  async upload({ key }, url, signal) {
    const headers = { "content-type": "application/octet-stream" };
    // iOS's default, a background session, waits for a lost network instead of failing, and would hold up the queue.
    const answer = await new File(folder, key).upload(url, {
      httpMethod: "PUT",
      headers,
      signal,
      sessionType: "foreground",
    });
    return { status: answer.status, headers: new Headers(answer.headers) };
  },
  async remove({ key }) {
    // Deleting a file that is not there throws.
    const file = new File(folder, key);
    if (file.exists) file.delete();
  },
  keys: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
};
