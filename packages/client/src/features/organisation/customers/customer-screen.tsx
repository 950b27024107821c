import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Editor } from "../../../forms/editor.tsx";
import { NameForm } from "../name-form.tsx";
import { SAVE_CUSTOMER } from "./save-customer.ts";

const CUSTOMER = graphql(`
  query Customer($id: Id!) {
    record: customer(id: $id) {
      id
      name
      active
    }
  }
`);

export default function CustomerScreen({ id }: { id?: string }): ReactNode {
  const saveCustomer = useApiMutation(SAVE_CUSTOMER);
  return (
    <Editor document={CUSTOMER} id={id}>
      {(customer) => <NameForm record={customer} send={saveCustomer} />}
    </Editor>
  );
}
