import { parseInput } from "@hr/rules/input/parse-input";
import { parseTypedNumber, toTypedNumber } from "@hr/rules/input/typed-number";
import { checkBudget, projectInput, type Budget } from "@hr/rules/projects/project";
import { checkTasks } from "@hr/rules/projects/tasks";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import type { Form } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useLocale } from "../../../text/locale.ts";
import { choiceOf, type Choice } from "../../../ui/fields/lookup-field.tsx";

export const PROJECT = graphql(`
  query Project($id: Id!) {
    record: project(id: $id) {
      id
      code
      name
      active
      customerId
      customerName
      leadId
      leadName
      members {
        id
        name
      }
      tasks {
        id
        name
        active
      }
      budgetMinutes
      budgetAmount
    }
  }
`);

const SAVE_PROJECT = graphql(`
  mutation SaveProject($input: ProjectInput!) {
    saveProject(input: $input)
  }
`);

export const BUDGET_KINDS = ["none", "hours", "money"] as const;

export type Project = ResultOf<typeof PROJECT>["record"];

interface Values {
  code: string;
  name: string;
  customerId: Choice | null;
  active: boolean;
  leadId: Choice | null;
  memberIds: Choice[];
  tasks: { id: string | null; name: string }[];
  budgetKind: (typeof BUDGET_KINDS)[number];
  budgetHours: string;
  budgetAmount: string;
}

export type ProjectForm = Form<Values>;

function budgetKindOf(project: Project | null): Values["budgetKind"] {
  if (project?.budgetMinutes) return "hours";
  return project?.budgetAmount ? "money" : "none";
}

export function useProjectForm(project: Project | null): ProjectForm {
  const navigator = useNavigator();
  const money = useAccountingMoney();
  const { tag: locale } = useLocale();
  const saveProject = useApiMutation(SAVE_PROJECT);

  function minutesIn(hours: string): number {
    return Math.round(Number(parseTypedNumber(hours, { field: "budgetHours", locale, maxDecimals: 2 })) * 60);
  }

  function budgetOf({ budgetKind, budgetHours, budgetAmount }: Values): Budget {
    return {
      budgetMinutes: budgetKind === "hours" ? minutesIn(budgetHours) : null,
      budgetAmount: budgetKind === "money" ? money.parse(budgetAmount, "budgetAmount") : null,
    };
  }

  return useEditForm<Values>({
    initial: {
      code: project?.code ?? "",
      name: project?.name ?? "",
      customerId: choiceOf(project?.customerId, project?.customerName),
      active: project?.active ?? true,
      leadId: choiceOf(project?.leadId, project?.leadName),
      memberIds: project?.members ?? [],
      tasks: (project?.tasks ?? []).filter(({ active }) => active).map(({ id, name }) => ({ id, name })),
      budgetKind: budgetKindOf(project),
      budgetHours: project?.budgetMinutes ? toTypedNumber(Number((project.budgetMinutes / 60).toFixed(2)), locale) : "",
      budgetAmount: money.toTyped(project?.budgetAmount),
    },
    isNew: !project,
    async save(values, revision) {
      const budget = budgetOf(values);
      checkBudget(budget);
      const input = parseInput(projectInput, {
        ...values,
        ...budget,
        id: project?.id,
        customerId: values.customerId?.id,
        leadId: values.leadId?.id ?? null,
        memberIds: values.memberIds.map(({ id }) => id),
      });
      checkTasks(input.tasks ?? []);
      await saveProject({ input }, revision);
      navigator.back();
    },
  });
}
