import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/photo-size";
import { Refusal } from "@hr/rules/refusals/refusal";
import sharp, { type Sharp } from "sharp";

const MAX_MEGAPIXELS = 70;
// A progressive JPEG or an interlaced PNG cannot be shrunk as it is read, so all of it is held in memory.
const MAX_PROGRESSIVE_MEGAPIXELS = 25;
const THUMBNAIL_EDGE = 240;

function checkPixels({ width, height }: { width: number; height: number }, limit = MAX_MEGAPIXELS): void {
  if (width * height > limit * 1e6) {
    throw new Refusal("RECEIPT_TOO_MANY_PIXELS", { values: { limit } });
  }
}

async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { default: decodeHeic } = await import("heic-decode");
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [image] = images;
    if (!image) throw new Refusal("RECEIPT_BROKEN");
    checkPixels(image);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openImage(bytes: Uint8Array): Promise<Sharp> {
  // This reads the header alone.
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  checkPixels(header, header.isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS);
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
