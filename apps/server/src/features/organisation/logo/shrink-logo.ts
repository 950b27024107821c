import { fileTypeFromBuffer } from "file-type";
import { offMainThread } from "../../../exports/off-main-thread.ts";

export const MAX_LOGO_MEGAPIXELS = 25;
const LOGO_TYPES = ["png", "jpg", "webp"];
/** About 290 dots an inch on a PDF. */
const LARGEST = { width: 560, height: 160 };

export interface LogoPicture {
  png: Uint8Array;
  width: number;
  height: number;
}

/** Runs in a thread. Null for a file that is no picture, or too large a one. */
export async function shrinkLogo(bytes: Uint8Array): Promise<LogoPicture | null> {
  if (!LOGO_TYPES.includes((await fileTypeFromBuffer(bytes))?.ext ?? "")) return null;
  const { default: sharp } = await import("sharp");
  return sharp(bytes, { autoOrient: true, limitInputPixels: MAX_LOGO_MEGAPIXELS * 1e6 })
    .resize({ ...LARGEST, fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true })
    .then(
      ({ data, info }) => ({ png: data, width: info.width, height: info.height }),
      () => null,
    );
}

export const shrinkLogoInThread = offMainThread(import.meta.url, shrinkLogo);
