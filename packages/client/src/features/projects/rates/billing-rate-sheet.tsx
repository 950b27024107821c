import { parseInput } from "@hr/rules/input/parse-input";
import { billingRateInput } from "@hr/rules/projects/rates";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { SettingSheet, type SettingSheetProps } from "../../../forms/setting-list.tsx";
import { useEditForm } from "../../../forms/use-edit-form.ts";
import { choiceOf, type Choice } from "../../../ui/fields/lookup-field.tsx";
import { KindOfChange, PerHourField, useRateChange } from "./kind-of-change.tsx";
import { anyCustomer, anyPerson, anyProject } from "./lookups.ts";
import { useRatesText } from "./text.ts";

const LEVELS = ["forCustomer", "forProject", "forPerson"] as const;

export const BILLING_RATE = graphql(`
  fragment BillingRateFacts on BillingRate {
    id
    perHour
    validFrom
    validUntil
    customerId
    customerName
    projectId
    projectName
    memberId
    memberName
  }
`);

const SAVE_RATE = graphql(`
  mutation SaveBillingRate($input: BillingRateInput!) {
    saveBillingRate(input: $input)
  }
`);

const DELETE_RATE = graphql(`
  mutation DeleteBillingRate($id: Id!) {
    deleteBillingRate(id: $id)
  }
`);

interface Props extends SettingSheetProps<ResultOf<typeof BILLING_RATE>> {
  /** What a new rate starts with. */
  project: Choice | null;
}

function levelOf({ item, project }: Props): (typeof LEVELS)[number] {
  if (!item) return project ? "forProject" : "forCustomer";
  if (item.customerId) return "forCustomer";
  return item.memberId ? "forPerson" : "forProject";
}

function chosenId(choice: Choice | null, field: string): string {
  if (!choice) throw new Refusal("REQUIRED", { field });
  return choice.id;
}

export function BillingRateSheet(props: Props): ReactNode {
  const { item, project, onClose } = props;
  const t = useRatesText();
  const saveRate = useApiMutation(SAVE_RATE);
  const deleteRate = useApiMutation(DELETE_RATE);
  const change = useRateChange(item);
  const form = useEditForm({
    initial: {
      level: levelOf(props),
      customerId: choiceOf(item?.customerId, item?.customerName),
      projectId: choiceOf(item?.projectId, item?.projectName) ?? project,
      memberId: choiceOf(item?.memberId, item?.memberName),
      ...change.initial,
    },
    isNew: !change.corrected,
    async save({ level, customerId, projectId, memberId, ...rate }, revision) {
      const input = parseInput(billingRateInput, {
        customerId: level === "forCustomer" ? chosenId(customerId, "customerId") : null,
        projectId: level === "forCustomer" ? null : chosenId(projectId, "projectId"),
        memberId: level === "forPerson" ? chosenId(memberId, "memberId") : null,
        ...change.parse(rate),
      });
      await saveRate({ input }, revision);
      onClose();
    },
  });
  const { level } = form.values;

  return (
    <SettingSheet
      form={form}
      title={t("billingRate")}
      onClose={onClose}
      item={change.corrected}
      onDelete={({ id }) => deleteRate({ id })}
    >
      <KindOfChange change={change} onValidFrom={(date) => form.set("validFrom", date)} />
      {!item && (
        <form.Field name="level">
          {(field) => (
            <field.Segments label={t("appliesTo")} options={LEVELS.map((value) => ({ value, label: t(value) }))} />
          )}
        </form.Field>
      )}
      {level === "forCustomer" && (
        <form.Field name="customerId">
          {(field) => <field.Lookup label={t("customer")} lookup={anyCustomer} />}
        </form.Field>
      )}
      {level !== "forCustomer" && (
        <form.Field name="projectId">{(field) => <field.Lookup label={t("project")} lookup={anyProject} />}</form.Field>
      )}
      {level === "forPerson" && (
        <form.Field name="memberId">{(field) => <field.Lookup label={t("person")} lookup={anyPerson} />}</form.Field>
      )}
      <form.Field name="perHour">{() => <PerHourField />}</form.Field>
      <form.Field name="validFrom">{(field) => <field.Date label={t("validFrom")} />}</form.Field>
    </SettingSheet>
  );
}
