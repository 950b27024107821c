import type { ContractRules } from "../schedules/contract.ts";

/** What a manager or HR said about a day's extra time. */
export interface ExtraTimeDecision {
  paidMinutes: number;
  bankedMinutes: number;
  /** Not authorised. */
  refusedMinutes: number;
}

/** A day's extra time, and what becomes of it. The four parts add up to `minutes`. */
export interface ExtraTime extends ExtraTimeDecision {
  minutes: number;
  undecidedMinutes: number;
}

export const NO_DECISION: ExtraTimeDecision = { paidMinutes: 0, bankedMinutes: 0, refusedMinutes: 0 };

/** A recount caps a decision. Minutes that it adds are the contract's to decide, and as a rule they wait. */
export function extraTimeOf(
  minutes: number,
  decision: ExtraTimeDecision = NO_DECISION,
  { extraTime: policy }: Pick<ContractRules, "extraTime">,
): ExtraTime {
  const paid = Math.min(decision.paidMinutes, minutes);
  const banked = Math.min(decision.bankedMinutes, minutes - paid);
  const refused = Math.min(decision.refusedMinutes, minutes - paid - banked);
  const rest = minutes - paid - banked - refused;

  return {
    minutes,
    paidMinutes: policy === "pay" ? paid + rest : paid,
    bankedMinutes: policy === "bank" ? banked + rest : banked,
    refusedMinutes: policy === "refuse" ? refused + rest : refused,
    undecidedMinutes: policy === "wait" ? rest : 0,
  };
}
