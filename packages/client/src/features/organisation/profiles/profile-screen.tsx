import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Editor } from "../../../forms/editor.tsx";
import { NameForm } from "../name-form.tsx";

const PROFILE = graphql(`
  query Profile($id: Id!) {
    record: profile(id: $id) {
      id
      name
      active
    }
  }
`);

const SAVE_PROFILE = graphql(`
  mutation SaveProfile($input: NamedRecordInput!) {
    saveProfile(input: $input)
  }
`);

export default function ProfileScreen({ id }: { id?: string }): ReactNode {
  const saveProfile = useApiMutation(SAVE_PROFILE);
  return (
    <Editor document={PROFILE} id={id}>
      {(profile) => <NameForm record={profile} send={saveProfile} />}
    </Editor>
  );
}
