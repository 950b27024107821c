import type { WorkflowStep } from "@hr/rules/approvals/workflow";
import { addDays } from "@hr/rules/calendar/dates";
import { nameDelegate } from "../../src/features/approvals/delegations/name-delegate.ts";
import { setFallbackApprover } from "../../src/features/approvals/routing/fallback-approver.ts";
import { saveWorkflow } from "../../src/features/approvals/workflows/save-workflow.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

const MANAGER: WorkflowStep = { kind: "manager", personId: null, amountOver: null };

export async function seedApprovals(demo: Demo): Promise<void> {
  const { start, end: today } = demo.period;
  const founder = personNamed(demo, FOUNDER.name);
  const marco = personNamed(demo, "Marco Bianchi");
  const stefano = personNamed(demo, "Stefano Ferrero");

  await act(demo, founder, localTime(start, "07:00"), async (context) => {
    await saveWorkflow(context, {
      subject: "expense",
      scope: "organisation",
      steps: [MANAGER, { kind: "hr", personId: null, amountOver: 50_000 }],
    });
    await saveWorkflow(context, {
      subject: "trip",
      scope: "organisation",
      steps: [MANAGER, { kind: "person", personId: founder.id, amountOver: 150_000 }],
    });
    await setFallbackApprover(context, marco.id);
  });

  await act(demo, stefano, localTime(start, "07:30"), (context) =>
    saveWorkflow(context, {
      subject: "timesheet",
      scope: "team",
      steps: [{ kind: "person", personId: personNamed(demo, "Federico Bruno").id, amountOver: null }],
    }),
  );
  await act(demo, stefano, localTime(addDays(today, -1), "17:30"), (context) =>
    nameDelegate(context, { delegateId: marco.id, start: today, end: addDays(today, 10) }),
  );
}
