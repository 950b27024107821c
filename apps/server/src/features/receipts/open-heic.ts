import { PHOTO_LONG_EDGE } from "@hr/rules/receipts/photo-size";
import sharp, { type OverlayOptions, type Sharp } from "sharp";
import { checkPixels } from "./check-pixels.ts";
import { readHeicTiles, type Edge } from "./heic-tiles.ts";

/** Along one edge: the part of a tile that lies within the photo, and where that goes in the shrunk photo. */
interface Span {
  index: number;
  from: number;
  length: number;
  to: number;
  shrunkLength: number;
}

function spansOf({ length, tileCount, tileLength, overhang }: Edge, scale: number): Span[] {
  const spans = Array.from({ length: tileCount }, (_, index) => {
    const tileStart = index * tileLength - overhang;
    const [start, end] = [Math.max(0, tileStart), Math.min(length, tileStart + tileLength)];
    const to = Math.round(start * scale);
    return { index, from: start - tileStart, length: end - start, to, shrunkLength: Math.round(end * scale) - to };
  });
  return spans.filter(({ shrunkLength }) => shrunkLength > 0);
}

/** Shrinks each tile as it is decoded, so the whole photo is never in memory. */
export async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const { across, down, tilePixels, decode } = readHeicTiles(bytes);
  const [width, height] = [across.length, down.length];
  checkPixels(width * height);
  checkPixels(tilePixels, { isHeldWhole: true });

  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  const pieces: OverlayOptions[] = [];
  for (const y of spansOf(down, scale)) {
    for (const x of spansOf(across, scale)) {
      const { pixels, ...size } = decode(x.index, y.index);
      const input = await sharp(pixels, { raw: { ...size, channels: 4 } })
        .extract({ left: x.from, top: y.from, width: x.length, height: y.length })
        .flatten({ background: "white" })
        .resize(x.shrunkLength, y.shrunkLength, { fit: "fill" })
        .toBuffer();
      pieces.push({
        input,
        raw: { width: x.shrunkLength, height: y.shrunkLength, channels: 3 },
        left: x.to,
        top: y.to,
      });
    }
  }

  const raw = { width: Math.round(width * scale), height: Math.round(height * scale), channels: 4 } as const;
  const shrunk = sharp({ create: { ...raw, background: "white" } }).composite(pieces);
  return sharp(await shrunk.raw().toBuffer(), { raw });
}
