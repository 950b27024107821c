import type { Files, KeptFile } from "@hr/client/device/device.ts";
import { v4 as randomUuid } from "uuid";
import { openStore } from "./database.ts";

/** Files are kept as bytes, because WebKit stores no Blob in a private window. An earlier release kept Blobs. */
const contents = openStore<ArrayBuffer | Blob>("files");

export function chooseFiles(options: { accept: string; multiple: boolean; capture?: string }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true, ...options });
  // While the picker is open, WebKit may garbage-collect an input that is not in the document.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    // WebKit ignores `click()` once the press has waited for anything, such as saving a draft.
    // This works for about five seconds after the press, and throws after that.
    input.showPicker();
  }).finally(() => input.remove());
}

export async function keepFile(file: File): Promise<KeptFile> {
  const key = randomUuid();
  // A File only points at the original, which its owner may move or delete.
  await contents.set(key, await file.arrayBuffer());
  return { key, name: file.name, mediaType: file.type, bytes: file.size };
}

async function read({ key, name, mediaType }: KeptFile): Promise<Blob> {
  const content = await contents.get(key);
  if (!content) throw new Error(`The browser no longer holds ${name}.`);
  return new Blob([content], { type: mediaType });
}

export const files: Files = {
  pick: async ({ mediaTypes, multiple }) =>
    Promise.all((await chooseFiles({ accept: mediaTypes.join(), multiple })).map(keepFile)),
  has: ({ key }) => contents.has(key),
  uriOf: async (file) => URL.createObjectURL(await read(file)),
  async upload(file, url, signal) {
    const headers = { "content-type": "application/octet-stream" };
    return fetch(url, { method: "PUT", headers, body: await read(file), signal });
  },
  remove: ({ key }) => contents.remove(key),
  keys: () => contents.keys(""),
};
