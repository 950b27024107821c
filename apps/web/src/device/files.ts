import type { Files, KeptFile } from "@hr/client/device/device.ts";
import { v4 as randomUuid } from "uuid";
import { database, putDurably } from "./storage.ts";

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
  await putDurably("files", key, new Blob([await file.arrayBuffer()], { type: file.type }));
  return { key, name: file.name, mediaType: file.type, bytes: file.size };
}

async function read({ key, name }: KeptFile): Promise<Blob> {
  const blob = await (await database).get("files", key);
  if (!blob) throw new Error(`The browser no longer holds ${name}.`);
  return blob;
}

export const files: Files = {
  pick: async ({ mediaTypes, multiple }) =>
    Promise.all((await chooseFiles({ accept: mediaTypes.join(), multiple })).map(keepFile)),
  has: async ({ key }) => (await (await database).count("files", key)) > 0,
  uriOf: async (file) => URL.createObjectURL(await read(file)),
  async upload(file, url, signal) {
    const headers = { "content-type": "application/octet-stream" };
    return (await fetch(url, { method: "PUT", headers, body: await read(file), signal })).status;
  },
  remove: async ({ key }) => (await database).delete("files", key),
  keys: async () => (await database).getAllKeys("files"),
};
