import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { ActiveSwitch } from "../../forms/active-switch.tsx";
import { Editor } from "../../forms/editor.tsx";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useArea } from "../../session/use-access.ts";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { Button } from "../../ui/button.tsx";
import { NewCustomerSheet } from "../organisation/customers/new-customer-sheet.tsx";
import { useCustomersText } from "../organisation/customers/text.ts";
import { customerLookup } from "../organisation/lookups.ts";
import { colleagueLookup } from "../people/lookups.ts";
import { MembersField } from "./editor/members-field.tsx";
import { TaskFields } from "./editor/task-fields.tsx";
import { useProjectEditorText } from "./editor/text.ts";
import { BUDGET_KINDS, PROJECT, useProjectForm, type Project } from "./editor/use-project-form.ts";
import { useProjectsText } from "./text.ts";

export default function ProjectScreen({ id }: { id?: string }): ReactNode {
  return (
    <Editor document={PROJECT} id={id}>
      {(project) => <ProjectForm project={project} />}
    </Editor>
  );
}

function ProjectForm({ project }: { project: Project | null }): ReactNode {
  const t = useProjectEditorText();
  const words = useProjectsText();
  const customers = useCustomersText();
  const money = useAccountingMoney();
  const takesHours = useArea("timesheets");
  const [addingCustomer, setAddingCustomer] = useState(false);
  const form = useProjectForm(project);
  const { budgetKind } = form.values;
  const budgetKinds = BUDGET_KINDS.filter((kind) => kind !== "hours" || takesHours || project?.budgetMinutes);

  return (
    <FormScreen form={form}>
      <form.Field name="code">{(field) => <field.Text kind="code" label={words("code")} />}</form.Field>
      <form.Field name="name">{(field) => <field.Text label={words("name")} />}</form.Field>
      <form.Field name="customerId">
        {(field) => <field.Lookup optional label={words("customer")} lookup={customerLookup} />}
      </form.Field>
      <Button kind="plain" icon={Plus} label={customers("new")} onPress={() => setAddingCustomer(true)} />
      <form.Field name="leadId">
        {(field) => <field.Lookup optional label={t("lead")} lookup={colleagueLookup} />}
      </form.Field>
      {takesHours && <form.Field name="memberIds">{() => <MembersField />}</form.Field>}
      <form.Field name="budgetKind">
        {(field) => (
          <field.Segments label={t("budget")} options={budgetKinds.map((value) => ({ value, label: t(value) }))} />
        )}
      </form.Field>
      {budgetKind === "hours" && (
        <form.Field name="budgetHours">{(field) => <field.Text kind="decimal" label={t("budgetHours")} />}</form.Field>
      )}
      {budgetKind === "money" && (
        <form.Field name="budgetAmount">
          {(field) => <field.Text kind="decimal" label={money.label(t("budget"))} />}
        </form.Field>
      )}
      {takesHours && <TaskFields form={form} stored={project?.tasks ?? []} />}
      {project && <form.Field name="active">{() => <ActiveSwitch />}</form.Field>}
      {addingCustomer && (
        <NewCustomerSheet
          onAdded={(customer) => form.set("customerId", customer)}
          onClose={() => setAddingCustomer(false)}
        />
      )}
    </FormScreen>
  );
}
