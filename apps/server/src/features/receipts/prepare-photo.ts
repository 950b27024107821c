import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/limits";
import { Refusal } from "@hr/rules/refusals/refusal";
import sharp, { type Sharp } from "sharp";

const MAX_MEGAPIXELS = 70;
// A HEIC, a progressive JPEG, an interlaced PNG or a lossless WebP cannot be shrunk as it is read.
const MAX_MEGAPIXELS_HELD_WHOLE = 25;
const THUMBNAIL_EDGE = 240;

// No photo comes twice, so the cache would only hold on to memory.
sharp.cache(false);

function checkPixels({ width, height }: { width: number; height: number }, limit: number): void {
  if (width * height > limit * 1e6) throw new Refusal("RECEIPT_TOO_MANY_PIXELS", { values: { limit } });
}

/** Reads the header alone, and refuses a picture that is too large. */
export async function checkHeader(bytes: Uint8Array): Promise<{ isHeldWhole: boolean }> {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  const isHeldWhole = header.isProgressive || header.format === "webp";
  checkPixels(header, isHeldWhole ? MAX_MEGAPIXELS_HELD_WHOLE : MAX_MEGAPIXELS);
  return { isHeldWhole };
}

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { default: decodeHeic } = await import("heic-decode");
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [image] = images;
    if (!image) throw new Refusal("RECEIPT_BROKEN");
    checkPixels(image, MAX_MEGAPIXELS_HELD_WHOLE);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openImage(bytes: Uint8Array): Promise<Sharp> {
  await checkHeader(bytes);
  // Some cameras write JPEGs that draw well but raise warnings.
  return sharp(bytes, { autoOrient: true, failOn: "error" });
}

/** An upright JPEG with no metadata, and so with no location. */
export async function preparePhoto(
  original: Uint8Array,
  { isHeic }: { isHeic: boolean },
): Promise<{ bytes: Uint8Array; thumbnail: Uint8Array }> {
  const image = await (isHeic ? openHeic(original) : openImage(original));
  const bytes = await image
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();
  const thumbnail = await sharp(bytes).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { position: "top" }).toBuffer();
  return { bytes, thumbnail };
}
