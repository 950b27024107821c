/** How long an answer is kept once no screen shows it. Only those kept for good are saved on the device. */
export const KEEP = { notAtAll: 0, briefly: 60_000, forGood: Infinity };

/** Each letter of a search makes an answer of its own, and these would crowd out what is wanted offline. */
export function keepingTime(variables: object): number {
  return hasSearchText(variables) ? KEEP.briefly : KEEP.forGood;
}

function hasSearchText(value: unknown): boolean {
  if (typeof value !== "object" || value === null) return false;
  return ("search" in value && Boolean(value.search)) || Object.values(value).some(hasSearchText);
}
