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

  /** Rebuilds one that was sent or stored as plain data. */
  static from(details: RefusalDetails & { code: RefusalCode }): Refusal {
    return new Refusal(details.code, details);
  }

  constructor(code: RefusalCode, { field, values = {} }: RefusalDetails = {}) {
    super(code);
    this.name = "Refusal";
    this.code = code;
    this.field = field;
    this.values = values;
  }
}
