import sharp, { type Sharp } from "sharp";
import { findPrint, type GreyImage, type Print } from "./find-print.ts";

interface CleanPhoto {
  page: GreyImage;
  print: Print;
}

/** How a photo is drawn for one try at reading it. */
export interface Rendering {
  letterHeight: number;
  /** Joins the dots of a dot-matrix printer and the gaps of a worn thermal one. */
  blur: number;
  /** Above 1, brings a till's narrow letters closer to those that Tesseract was trained on. */
  widening: number;
}

const PAPER_SHRINK = 8;
const MAX_ENLARGEMENT = 3;
/** In degrees. Tesseract follows such lines by itself, and turning a picture softens it. */
const HARMLESS_TILT = 1.5;

function open({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).greyscale();
}

async function greysOf(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Measures each pixel against the paper around it, so that shadows, tinted paper and the table all turn white. */
async function evenOutLight(photo: GreyImage): Promise<GreyImage> {
  const { width, height } = photo;
  const small = await greysOf(open(photo).resize(Math.ceil(width / PAPER_SHRINK)));
  const withoutInk = await greysOf(open(small).median(7));
  const paper = await greysOf(open(withoutInk).resize(width, height, { fit: "fill" }));
  const pixels = photo.pixels.map((grey, at) => Math.min(255, (255 * (grey + 16)) / ((paper.pixels[at] ?? 0) + 16)));
  return { pixels, width, height };
}

/** The photo as level print on white. Null if it shows no text. */
export async function cleanPhoto(photo: Uint8Array): Promise<CleanPhoto | null> {
  let page = await evenOutLight(await greysOf(sharp(photo)));
  let print = findPrint(page);
  if (print && Math.abs(print.tilt) > HARMLESS_TILT) {
    page = await greysOf(open(page).rotate(-print.tilt, { background: "white" }));
    print = findPrint(page);
  }
  return print && { page, print };
}

/** The text alone, at a set size. */
export function render({ page, print }: CleanPhoto, { letterHeight, blur, widening }: Rendering): Promise<Buffer> {
  const { region } = print;
  const scale = Math.min(MAX_ENLARGEMENT, letterHeight / print.letterHeight);
  return open(page)
    .extract(region)
    .resize(Math.ceil(region.width * scale * widening), Math.ceil(region.height * scale), { fit: "fill" })
    .blur(blur)
    .toColourspace("b-w")
    .png({ compressionLevel: 0 })
    .toBuffer();
}
