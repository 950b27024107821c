import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { diskFileStore } from "./file-store.ts";
import { moveFolder } from "./move-folder.ts";

async function aStore(contents = {}) {
  const folder = await mkdtemp(join(tmpdir(), "hr-move-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const store = diskFileStore(folder);
  for (const [key, content] of Object.entries(contents)) await store.write(key, Buffer.from(content));
  return { ...store, folder, keys: async () => (await store.list("org")).map(({ key }) => key).sort() };
}

test("a second run copies only what is missing or differs", async () => {
  const source = await aStore({ "org/1/a": "A", "org/1/b": "B", "org/2/c": "C" });
  const target = await aStore({ "org/1/a": "A", "org/1/b": "X" });

  expect(await moveFolder(source.folder, target)).toMatchObject({ copied: 2, alreadyThere: 1, failures: [] });
  expect(String(await target.read("org/1/b"))).toBe("B");
});

test("a file that was never finished is left behind", async () => {
  const [source, target] = [await aStore({ "org/1/a": "A", "org/1/b.123.part": "B" }), await aStore()];

  await moveFolder(source.folder, target);

  expect(await target.keys()).toEqual(["org/1/a"]);
});

test.for([
  [{}, ["org/1/a"]],
  [{ deleteOriginals: true }, []],
])("with the options %j, the folder keeps %j", async ([options, kept]) => {
  const source = await aStore({ "org/1/a": "A" });

  await moveFolder(source.folder, await aStore(), options);

  expect(await source.keys()).toEqual(kept);
});

test("a copy that differs is reported, and its original is kept", async () => {
  const [source, target] = [await aStore({ "org/1/a": "A" }), await aStore()];
  const write = async (key, content) => target.write(key, Buffer.from((await text(content)).toLowerCase()));

  const { failures } = await moveFolder(source.folder, { ...target, write }, { deleteOriginals: true });

  expect(failures).toEqual([{ key: "org/1/a", reason: "The copy differs from the original." }]);
  expect(await source.keys()).toEqual(["org/1/a"]);
});
