import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/photo-size";
import { Refusal } from "@hr/rules/refusals/refusal";
import sharp, { type Sharp } from "sharp";

const MAX_MEGAPIXELS = 70;
const THUMBNAIL_EDGE = 240;

function checkPixels({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal("RECEIPT_TOO_MANY_PIXELS", { values: { limit: MAX_MEGAPIXELS } });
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
  checkPixels(await sharp(bytes, { limitInputPixels: false }).metadata());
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
