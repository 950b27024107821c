import { Refusal } from "../refusals/refusal.ts";

/**
 * A draft's revision is the id of the last write to it, and null before the first. A device therefore
 * knows the next revision without asking, and can queue several edits while offline.
 */
export function checkRevision(stored: string | null, editedFrom: string | null): void {
  if (stored !== editedFrom) throw new Refusal("STALE_EDIT");
}
