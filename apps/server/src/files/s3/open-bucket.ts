import { randomUUID } from "node:crypto";
import { StartupError } from "../../startup-error.ts";
import type { FileStore } from "../file-store.ts";
import type { Bucket } from "./s3-client.ts";
import { s3FileStore } from "./s3-file-store.ts";

const CHECK_THE_ADDRESS = "S3_BUCKET_URL must be the address of the bucket itself";

const ADVICE: Record<string, string> = {
  AccessDenied: "let this key list the bucket, and get, put and delete its objects",
  InvalidAccessKeyId: "check S3_ACCESS_KEY_ID",
  SignatureDoesNotMatch: "check S3_SECRET_ACCESS_KEY",
  AuthorizationHeaderMalformed: "check S3_REGION",
  RequestTimeTooSkewed: "set this machine's clock",
  NoSuchBucket: "create it, or check S3_BUCKET_URL",
};

/** Tells whether a file that was written is then listed. */
async function tryEachRight(files: FileStore): Promise<boolean> {
  const key = `start/${randomUUID()}`;
  await files.write(key, new Uint8Array(1));
  try {
    await files.read(key);
    return (await files.list("start")).some((file) => file.key === key);
  } finally {
    await files.remove(key);
  }
}

/** Finds a wrong setting at the start, and not at somebody's first receipt. */
export async function openBucket(bucket: Bucket): Promise<FileStore> {
  const files = s3FileStore(bucket);
  const isListed = await tryEachRight(files).catch(({ code = "no valid answer" }: NodeJS.ErrnoException) => {
    throw new StartupError(`The bucket cannot be used (${code}): ${ADVICE[code] ?? CHECK_THE_ADDRESS}.`);
  });
  if (!isListed) throw new StartupError(`The bucket does not list what was written to it: ${CHECK_THE_ADDRESS}.`);
  return files;
}
