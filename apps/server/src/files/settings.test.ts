import { expect, test } from "vitest";
import { openFileStore } from "./settings.ts";

const S3_BUCKET_URL = "https://bucket.example.com";

test.for([
  [{}, "Set FILES_FOLDER or S3_BUCKET_URL to"],
  [{ FILES_FOLDER: "files", S3_BUCKET_URL }, "not both"],
  [{ S3_BUCKET_URL }, "A bucket needs"],
])("the settings %j stop the start", async ([settings, message]) => {
  await expect(openFileStore(settings)).rejects.toThrow(message);
});
