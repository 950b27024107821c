import { unzipSync } from "fflate";
import { tableTooLarge } from "./table-size.ts";

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

/** Gives the size, and refuses a file that is too large. */
export function checkUnpackedSize(bytes: Uint8Array): number {
  const size = unpackedSize(bytes);
  if (size > MAX_UNPACKED_BYTES) throw tableTooLarge();
  return size;
}

/** What a workbook declares, read without unpacking it. Any other file counts as it is. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  try {
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        total += Math.max(size, originalSize);
        return false;
      },
    });
    return total;
  } catch {
    return total + bytes.length;
  }
}
