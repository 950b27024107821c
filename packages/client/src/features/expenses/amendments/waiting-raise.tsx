import type { ReactNode } from "react";
import { Banner } from "../../../ui/banner.tsx";
import { Changes } from "../detail/facts.tsx";
import type { Expense } from "../expense.ts";
import { useAmendmentText } from "./text.ts";

type Amendment = Expense["amendments"][number];

/** What an approver is asked to allow on a line that has been paid. */
export function WaitingRaise({ raise: { amendedByName, reason, before, after } }: { raise: Amendment }): ReactNode {
  const t = useAmendmentText();
  return (
    <>
      <Banner tone="warning" title={t("asksToRaise", { name: amendedByName })} message={reason} />
      <Changes before={before} after={after} />
    </>
  );
}
