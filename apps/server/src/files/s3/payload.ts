import { createHash, randomUUID } from "node:crypto";
import { open, rm, writeFile, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { FileContent } from "../file-store.ts";

const PIECE_BYTES = 64 * 1024;

/** S3 wants a file's size and checksum before its bytes, and a retry wants the bytes again. */
export interface Payload {
  size: number;
  /** In Base64. The bucket stores nothing that does not match it. */
  md5: string;
  pieces: () => AsyncIterable<Uint8Array>;
}

async function* piecesOfBytes(bytes: Uint8Array): AsyncIterable<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) yield bytes.subarray(start, start + PIECE_BYTES);
}

/** A read stream would close the file when an attempt fails. */
async function* piecesOfFile(file: FileHandle): AsyncIterable<Uint8Array> {
  let position = 0;
  while (true) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(PIECE_BYTES), position });
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

async function measure(pieces: Payload["pieces"]): Promise<Payload> {
  const md5 = createHash("md5");
  let size = 0;
  for await (const piece of pieces()) {
    md5.update(piece);
    size += piece.length;
  }
  return { size, md5: md5.digest("base64"), pieces };
}

/** Content that comes piece by piece is gathered in a temporary file, so many uploads at once take little memory. */
export async function withPayload(content: FileContent, send: (payload: Payload) => Promise<void>): Promise<void> {
  if (content instanceof Uint8Array) return send(await measure(() => piecesOfBytes(content)));

  const path = join(tmpdir(), `hr-${randomUUID()}`);
  const file = await open(path, "wx+", 0o600);
  try {
    // An open file outlives its name, so a server that is killed leaves nothing behind.
    await rm(path);
    await writeFile(file, content);
    await send(await measure(() => piecesOfFile(file)));
  } finally {
    await file.close();
  }
}
