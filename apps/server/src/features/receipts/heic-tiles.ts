// libheif's JavaScript wrapper decodes only whole photos, which takes over 500 MB at 48 megapixels. A camera stores a
// photo in tiles, and the C functions of libheif's heif_tiling.h decode one at a time.
import { createRequire } from "node:module";
import type { MainModule } from "libheif-js/libheif-wasm/libheif.js";

// This build has its WebAssembly inside, but no types of its own.
const loadLibheif: () => MainModule = createRequire(import.meta.url)("libheif-js/libheif-wasm/libheif-bundle.js");

const NO_OPTIONS = 0;
const UPRIGHT = 1;
const COLORSPACE_RGB = 1;
const CHROMA_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
/** Where these fields stand in `struct heif_image_tiling`. */
const TILING = { tileWidth: 3, tileHeight: 4, topOffset: 7, leftOffset: 8 };

/** The width or the height of the upright photo, in pixels. */
export interface Edge {
  length: number;
  tileCount: number;
  tileLength: number;
  /** How far the first tile starts outside the photo. */
  overhang: number;
}

/** Four bytes each, which last until the next tile is decoded. Padding may make the rows wider than the tile. */
interface Pixels {
  pixels: Uint8Array;
  width: number;
  height: number;
}

interface HeicTiles {
  across: Edge;
  down: Edge;
  tilePixels: number;
  decode: (column: number, row: number) => Pixels;
}

/** Turning a photo can bring its partly filled tiles to the front. libheif's offsets say whether, but not how far. */
function edgeOf(length: number, tileLength: number, startsPartlyFilled = false): Edge {
  const tileCount = Math.ceil(length / tileLength);
  return { length, tileCount, tileLength, overhang: startsPartlyFilled ? tileCount * tileLength - length : 0 };
}

/** Each photo gets a decoder of its own, so all that it allocates goes with it. */
export function readHeicTiles(bytes: Uint8Array): HeicTiles {
  const heif = loadLibheif();
  const [file, error, output] = [heif._malloc(bytes.length), heif._malloc(16), heif._malloc(128)];

  /** The last call's output, or the field at this index if that is a structure. */
  function readOutput(index = 0): number {
    if (heif.HEAPU32[error / 4] !== 0) throw new Error("libheif cannot read this file.");
    return Number(heif.HEAPU32[output / 4 + index]);
  }

  const context = heif._heif_context_alloc();
  heif.HEAPU8.set(bytes, file);
  heif._heif_context_read_from_memory_without_copy(error, context, file, bytes.length, NO_OPTIONS);
  heif._heif_context_get_primary_image_handle(error, context, output);
  const photo = readOutput();
  const [width, height] = [heif._heif_image_handle_get_width(photo), heif._heif_image_handle_get_height(photo)];

  let decoded = 0;
  function readPixels(): Pixels {
    if (decoded) heif._heif_image_release(decoded);
    decoded = readOutput();
    const start = heif._heif_image_get_plane_readonly2(decoded, CHANNEL_INTERLEAVED, output);
    const [rowBytes, rowCount] = [readOutput(), heif._heif_image_get_height(decoded, CHANNEL_INTERLEAVED)];
    return { pixels: heif.HEAPU8.subarray(start, start + rowBytes * rowCount), width: rowBytes / 4, height: rowCount };
  }

  function decodeWhole(): Pixels {
    heif._heif_decode_image(error, photo, output, COLORSPACE_RGB, CHROMA_RGBA, NO_OPTIONS);
    return readPixels();
  }

  function decodeTile(x: number, y: number): Pixels {
    heif._heif_image_handle_decode_image_tile(error, photo, output, COLORSPACE_RGB, CHROMA_RGBA, NO_OPTIONS, x, y);
    return readPixels();
  }

  // libheif turns a tile but does not crop it, so a cropped photo counts as one tile.
  const storedPixels = heif._heif_image_handle_get_ispe_width(photo) * heif._heif_image_handle_get_ispe_height(photo);
  if (storedPixels !== width * height) {
    return {
      across: edgeOf(width, width),
      down: edgeOf(height, height),
      tilePixels: storedPixels,
      decode: decodeWhole,
    };
  }

  heif._heif_image_handle_get_image_tiling(error, photo, UPRIGHT, output);
  const across = edgeOf(width, readOutput(TILING.tileWidth), readOutput(TILING.leftOffset) > 0);
  const down = edgeOf(height, readOutput(TILING.tileHeight), readOutput(TILING.topOffset) > 0);
  return { across, down, tilePixels: across.tileLength * down.tileLength, decode: decodeTile };
}
