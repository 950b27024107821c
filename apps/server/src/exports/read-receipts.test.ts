import sharp from "sharp";
import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { withReceiptFiles } from "./read-receipts.ts";

const LARGE_PDF = { mediaType: "application/pdf", bytes: Buffer.alloc(9 * 1024 * 1024) };

async function aPhoto() {
  const create = { width: 1500, height: 2000, channels: 3, background: "grey" };
  return { mediaType: "image/jpeg", bytes: await sharp({ create }).jpeg().toBuffer() };
}

/** What a PDF gets of each of these stored files. */
async function asPrinted({ runtime }, files) {
  const receipts = files.map((file, index) => ({ ...file, storageKey: `printed/${index}` }));
  for (const { storageKey, bytes } of receipts) await runtime.files.write(storageKey, bytes);
  return withReceiptFiles(runtime, receipts, async (_, read) => receipts.map(({ storageKey }) => read.get(storageKey)));
}

test("a photo is printed as it is stored while all receipts fit", async ({ server }) => {
  const photo = await aPhoto();

  const printed = await asPrinted(server, [LARGE_PDF, photo]);

  expect(printed[1]).toEqual(photo.bytes);
});

test("beyond 30 MB, a file that does not fit is left out and a photo is shrunk", async ({ server }) => {
  const printed = await asPrinted(server, [LARGE_PDF, LARGE_PDF, LARGE_PDF, LARGE_PDF, await aPhoto()]);

  expect(printed.map(Boolean)).toEqual([true, true, true, false, true]);
  expect(await sharp(printed[4]).metadata()).toMatchObject({ width: 1050, height: 1400 });
});
