import { checkFileSize, MAX_FILE_BYTES } from "@hr/rules/input/file-size";
import type { Files, KeptFile } from "../../device/device.ts";

/** Hands on the files that are small enough, if there are any, and then refuses if one was not. */
export async function acceptFiles(
  files: Files,
  chosen: KeptFile[],
  accept: (small: KeptFile[]) => Promise<void>,
): Promise<void> {
  const large = chosen.filter(({ bytes }) => bytes > MAX_FILE_BYTES);
  const small = chosen.filter((file) => !large.includes(file));
  if (small.length > 0) await accept(small);

  await Promise.all(large.map(files.remove));
  for (const { bytes } of large) checkFileSize(bytes);
}
