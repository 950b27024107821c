import { access, constants } from "node:fs/promises";
import { tmpdir } from "node:os";
import { z } from "zod";
import { StartupError } from "../startup-error.ts";
import { checkWritable, diskFileStore, type FileStore } from "./file-store.ts";
import { openBucket } from "./s3/open-bucket.ts";
import type { Bucket } from "./s3/s3-client.ts";

export const fileSettings = z.object({
  FILES_FOLDER: z.string().optional(),
  S3_BUCKET_URL: z
    .url({ protocol: /^https?$/, error: "must be like https://my-bucket.s3.eu-south-1.amazonaws.com" })
    .optional(),
  S3_REGION: z.string().min(1, "must be like eu-south-1").default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

type FileSettings = z.output<typeof fileSettings>;

export function bucketOf(settings: FileSettings): Bucket {
  const { S3_BUCKET_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!url || !accessKeyId || !secretAccessKey) {
    throw new StartupError("A bucket needs S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.");
  }
  return { url, region: settings.S3_REGION, accessKeyId, secretAccessKey };
}

export async function openFileStore(settings: FileSettings): Promise<FileStore> {
  const { FILES_FOLDER: folder, S3_BUCKET_URL: bucketUrl } = settings;
  if (folder && bucketUrl) {
    throw new StartupError("Set FILES_FOLDER or S3_BUCKET_URL, not both. `npm run files:move` moves a folder's files.");
  }
  if (folder) {
    const files = diskFileStore(folder);
    await checkWritable(files);
    return files;
  }
  if (!bucketUrl) throw new StartupError("Set FILES_FOLDER or S3_BUCKET_URL to the place for receipts and documents.");

  await access(tmpdir(), constants.W_OK).catch(() => {
    throw new StartupError(`Uploads pass through ${tmpdir()}: set TMPDIR to a folder that this user can write to.`);
  });
  return openBucket(bucketOf(settings));
}
