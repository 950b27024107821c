import type { RefusalCode } from "./codes.ts";

export type RefusalValues = Record<string, string | number>;

interface RefusalDetails {
  /** The input field that the message belongs beside, as in `sites[0].city`. */
  field?: string;
  /** Facts that the translated message names. */
  values?: RefusalValues;
}

/** An expected "no". Its code is stable, and the client translates it. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly field: string | undefined;
  readonly values: RefusalValues;

  constructor(code: RefusalCode, { field, values = {} }: RefusalDetails = {}) {
    super(code);
    this.name = "Refusal";
    this.code = code;
    this.field = field;
    this.values = values;
  }
}
