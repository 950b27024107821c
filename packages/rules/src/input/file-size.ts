import { Refusal } from "../refusals/refusal.ts";

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new Refusal("FILE_TOO_LARGE");
}
