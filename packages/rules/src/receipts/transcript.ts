export interface TranscriptLine {
  text: string;
  /** How sure the reader was of its letters, from 0 to 100. */
  confidence: number;
}

/** The lines that one try at reading a photo gave, from the top. */
export type Transcript = TranscriptLine[];

/** Among figures, these were a till's slashed or dotted zero. */
export function withZerosCorrected(text: string): string {
  return text.replace(/(?<=\d[.,/]?)[OQ@©](?![A-Za-z])|(?<![A-Za-z])[OQ@©](?=[.,/]?\d)/g, "0");
}

/** Capitals without accents, which tills leave out and readers lose. */
export function plainCapitals(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toUpperCase();
}
