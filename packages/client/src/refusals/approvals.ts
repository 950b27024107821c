import type { ApprovalsRefusal } from "@hr/rules/approvals/refusals";
import type { Translated } from "@hr/rules/language";

export const approvalsRefusals: Record<ApprovalsRefusal, Translated> = {
  ALREADY_DECIDED: { en: "This has already been decided.", it: "La decisione è già stata presa." },
  COMMENT_REQUIRED: { en: "Say why, so that it can be put right.", it: "Indica il motivo, così si potrà correggere." },
};
