/** What a text file that is not UTF-8 may be in. Only the person can tell, by seeing which gives the right letters. */
export const FILE_ENCODINGS = ["windowsWestern", "windowsCentralEuropean", "macWestern"] as const;
export type FileEncoding = (typeof FILE_ENCODINGS)[number];
