import { usesProjects } from "@hr/rules/organisation/areas";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useViewer, useWorkplace } from "../../../session/session-context.ts";

const SETUP = graphql(`
  query Setup {
    uninvitedCount
    setup {
      hidden
      hasPeople
      hasProject
      hasLocalHoliday
      hasMileageRate
      hasConsultant
      hasApprover
    }
  }
`);

interface SetupStep {
  name: "people" | "invitations" | "project" | "holidays" | "mileage" | "approver" | "consultant" | "password";
  done: boolean;
  open: () => void;
}

/** There are no steps until they have loaded. */
export function useSetupSteps(): { steps: SetupStep[]; hidden: boolean } {
  const { open } = useNavigator();
  const { hasPassword } = useViewer();
  const { flags } = useWorkplace();
  const { data } = useApiQuery(SETUP, {});
  if (!data) return { steps: [], hidden: false };

  const { hasPeople, hasProject, hasLocalHoliday, hasMileageRate, hasConsultant, hasApprover } = data.setup;
  const steps: SetupStep[] = [
    { name: "password", done: hasPassword, open: () => open("password") },
    { name: "project", done: hasProject, open: () => open("projects") },
    { name: "people", done: hasPeople, open: () => open("people") },
    { name: "invitations", done: hasPeople && data.uninvitedCount === 0, open: () => open("people") },
    { name: "approver", done: hasApprover, open: () => open("workflows") },
    { name: "consultant", done: hasConsultant, open: () => open("invitePerson", { role: "payroll" }) },
    { name: "holidays", done: hasLocalHoliday, open: () => open("holidays") },
    { name: "mileage", done: hasMileageRate, open: () => open("mileageRates") },
  ];
  const isNeeded: Partial<Record<SetupStep["name"], boolean>> = {
    project: usesProjects(flags),
    mileage: flags.areas.includes("expenses"),
  };
  return { steps: steps.filter(({ name }) => isNeeded[name] ?? true), hidden: data.setup.hidden };
}
