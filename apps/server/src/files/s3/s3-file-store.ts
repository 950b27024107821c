import { XMLParser } from "fast-xml-parser";
import pLimit from "p-limit";
import { z } from "zod";
import type { FileStore, StoredFile } from "../file-store.ts";
import { withPayload } from "./payload.ts";
import { s3Client, S3Error, type Bucket, type S3Response, type Waits } from "./s3-client.ts";

/** An export asks for the size of all its receipts at once. */
const LOOK_UPS_AT_ONCE = 16;

const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === "Contents" });

const contents = z.array(z.object({ Key: z.string(), LastModified: z.coerce.date() })).default([]);
const listing = z.object({
  ListBucketResult: z.discriminatedUnion("IsTruncated", [
    z.object({ IsTruncated: z.literal("true"), NextContinuationToken: z.string().min(1), Contents: contents }),
    z.object({ IsTruncated: z.literal("false"), Contents: contents }),
  ]),
});

/** S3 may answer 200 with broken XML, which must not be read as a shorter list. */
async function readListing({ body }: S3Response): Promise<z.output<typeof listing>["ListBucketResult"]> {
  return listing.parse(xml.parse(await body.text(), true)).ListBucketResult;
}

function ignoreAnswer({ body }: S3Response): Promise<void> {
  return body.dump();
}

function sizeIn({ headers }: S3Response): number {
  return Number(headers["content-length"]);
}

/** A missing bucket is a 404 too, and must not pass for a missing file. */
function nullIfMissing(error: unknown): null {
  if (error instanceof S3Error && error.code === "NoSuchKey") return null;
  throw error;
}

export function s3FileStore(bucket: Bucket, waits?: Waits): FileStore {
  const s3 = s3Client(bucket, waits);
  const fewAtOnce = pLimit(LOOK_UPS_AT_ONCE);

  async function list(prefix: string): Promise<StoredFile[]> {
    const files: StoredFile[] = [];
    const query: Record<string, string> = { "list-type": "2", prefix: `${prefix}/` };
    while (true) {
      const page = await s3({ method: "GET", query }, readListing);
      files.push(...page.Contents.map(({ Key, LastModified }) => ({ key: Key, writtenAt: LastModified })));
      if (page.IsTruncated === "false") return files.sort((a, b) => a.writtenAt.getTime() - b.writtenAt.getTime());
      query["continuation-token"] = page.NextContinuationToken;
    }
  }

  async function sizeOf(key: string): Promise<number | null> {
    try {
      return await s3({ method: "HEAD", key }, (response) => ignoreAnswer(response).then(() => sizeIn(response)));
    } catch (error) {
      if (error instanceof S3Error && error.responseCode === 404) return null;
      throw error;
    }
  }

  async function remove(key: string): Promise<void> {
    await s3({ method: "DELETE", key }, ignoreAnswer).catch(nullIfMissing);
  }

  return {
    write: (key, content) => withPayload(content, (payload) => s3({ method: "PUT", key, payload }, ignoreAnswer)),
    read: (key) =>
      s3({ method: "GET", key }, async ({ body }) => Buffer.from(await body.arrayBuffer())).catch(nullIfMissing),
    open: (key) =>
      s3({ method: "GET", key }, async (file) => ({ size: sizeIn(file), stream: file.body })).catch(nullIfMissing),
    sizeOf: (key) => fewAtOnce(sizeOf, key),
    list,
    remove,
    async removeOlderThan(prefix, instant) {
      for (const { key, writtenAt } of await list(prefix)) {
        if (writtenAt < instant) await remove(key);
      }
    },
  };
}
