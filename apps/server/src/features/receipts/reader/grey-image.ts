import sharp, { type Sharp } from "sharp";

/** One byte a pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

export function open({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).greyscale();
}

export async function greysOf(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** White outside the image. */
export function greyAt({ pixels, width }: GreyImage, x: number, y: number): number {
  return x < 0 || x >= width ? WHITE : (pixels[y * width + x] ?? WHITE);
}

/** A new image of the same size. */
export function draw({ width, height }: GreyImage, greyFor: (x: number, y: number) => number): GreyImage {
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = greyFor(x, y);
  }
  return { pixels, width, height };
}

export function keepRows({ pixels, width, height }: GreyImage, isKept: (y: number) => boolean): GreyImage {
  const kept = Array.from({ length: height }, (_, y) => y).filter(isKept);
  const rows = kept.map((y) => pixels.subarray(y * width, (y + 1) * width));
  return { pixels: Buffer.concat(rows), width, height: rows.length };
}
