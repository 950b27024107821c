import { Zip, ZipPassThrough } from "fflate";

export interface ZipEntry {
  path: string;
  bytes: Uint8Array;
}

/** Holds one entry in memory at a time. Nothing is compressed: photos would not shrink, and requests would wait. */
export async function* writeZip(entries: AsyncIterable<ZipEntry>): AsyncIterable<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  for await (const { path, bytes } of entries) {
    const file = new ZipPassThrough(path);
    zip.add(file);
    file.push(bytes, true);
    yield* pieces.splice(0);
  }
  zip.end();
  yield* pieces;
}
