import { parseInput } from "@hr/rules/input/parse-input";
import { projectInput } from "@hr/rules/projects/project";
import type { ResultOf } from "gql.tada";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { ActiveSwitch } from "../../forms/active-switch.tsx";
import { Editor } from "../../forms/editor.tsx";
import { FormScreen } from "../../forms/form-frames.tsx";
import { useEditForm } from "../../forms/use-edit-form.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { Button } from "../../ui/button.tsx";
import { choiceOf } from "../../ui/fields/lookup-field.tsx";
import { NewCustomerSheet } from "../organisation/customers/new-customer-sheet.tsx";
import { useCustomersText } from "../organisation/customers/text.ts";
import { customerLookup } from "../organisation/lookups.ts";
import { useProjectsText } from "./text.ts";

const PROJECT = graphql(`
  query Project($id: Id!) {
    record: project(id: $id) {
      id
      code
      name
      active
      customerId
      customerName
    }
  }
`);

const SAVE_PROJECT = graphql(`
  mutation SaveProject($input: ProjectInput!) {
    saveProject(input: $input)
  }
`);

type Project = ResultOf<typeof PROJECT>["record"];

export default function ProjectScreen({ id }: { id?: string }): ReactNode {
  return (
    <Editor document={PROJECT} id={id}>
      {(project) => <ProjectForm project={project} />}
    </Editor>
  );
}

function ProjectForm({ project }: { project: Project | null }): ReactNode {
  const t = useProjectsText();
  const customers = useCustomersText();
  const navigator = useNavigator();
  const [addingCustomer, setAddingCustomer] = useState(false);
  const saveProject = useApiMutation(SAVE_PROJECT);
  const form = useEditForm({
    initial: {
      code: project?.code ?? "",
      name: project?.name ?? "",
      customerId: choiceOf(project?.customerId, project?.customerName),
      active: project?.active ?? true,
    },
    isNew: !project,
    async save(values, revision) {
      await saveProject(
        {
          input: parseInput(projectInput, { ...values, id: project?.id, customerId: values.customerId?.id }),
        },
        revision,
      );
      navigator.back();
    },
  });

  return (
    <FormScreen form={form}>
      <form.Field name="code">{(field) => <field.Text kind="code" label={t("code")} />}</form.Field>
      <form.Field name="name">{(field) => <field.Text label={t("name")} />}</form.Field>
      <form.Field name="customerId">
        {(field) => <field.Lookup optional label={t("customer")} lookup={customerLookup} />}
      </form.Field>
      <Button kind="plain" icon={Plus} label={customers("new")} onPress={() => setAddingCustomer(true)} />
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
