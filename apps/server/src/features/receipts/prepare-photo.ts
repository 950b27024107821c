import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/photo-size";
import sharp, { type Sharp } from "sharp";
import { checkPixels } from "./check-pixels.ts";

const THUMBNAIL_EDGE = 240;

// No photo comes twice, so the cache would only hold on to memory.
sharp.cache(false);

/** Reads the header alone, and refuses a picture that is too large. */
export async function checkHeader(bytes: Uint8Array): Promise<{ isHeldWhole: boolean }> {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  const isHeldWhole = header.isProgressive || header.format === "webp";
  checkPixels(header.width * header.height, { isHeldWhole });
  return { isHeldWhole };
}

async function openPhoto(bytes: Uint8Array, isHeic: boolean): Promise<Sharp> {
  if (isHeic) {
    const { openHeic } = await import("./open-heic.ts");
    return openHeic(bytes);
  }
  await checkHeader(bytes);
  // Some cameras write JPEGs that draw well but raise warnings.
  return sharp(bytes, { autoOrient: true, failOn: "error" });
}

/** An upright JPEG with no metadata, and so with no location. */
export async function preparePhoto(
  original: Uint8Array,
  { isHeic }: { isHeic: boolean },
): Promise<{ bytes: Uint8Array; thumbnail: Uint8Array }> {
  const image = await openPhoto(original, isHeic);
  const bytes = await image
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
  const thumbnail = await sharp(bytes).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { position: "top" }).toBuffer();
  return { bytes, thumbnail };
}
