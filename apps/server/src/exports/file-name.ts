/** Plain letters and digits only, which every file system and share sheet takes. */
export function fileNameOf(parts: (string | undefined)[], extension: string): string {
  const unaccented = parts
    .join(" ")
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "");
  const words = unaccented.toLowerCase().split(/[^a-z0-9]+/);
  return `${words.filter(Boolean).join("-")}.${extension}`;
}
