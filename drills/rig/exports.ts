import { expect } from "vitest";

const EXPORT = "query ($id: Id!) { export(id: $id) { status file { link } } }";

/** Follows an export to its end, as the app does. Gives its status, and its bytes if there are any. */
export async function awaitExport(user, id: string) {
  await expect.poll(() => user.send(EXPORT, { id })).not.toMatchObject({ status: "running" });
  const { status, file } = await user.send(EXPORT, { id });
  return { status, bytes: file && (await user.download(file.link)) };
}
