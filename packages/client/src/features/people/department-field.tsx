import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiQuery } from "../../api/use-api-query.ts";
import { boundFields, useBinding } from "../../forms/bound-fields.tsx";
import { Chip } from "../../ui/chip.tsx";
import { Inline, Stack } from "../../ui/layout/stack.tsx";
import { usePeopleText } from "./text.ts";

const MAX_SUGGESTIONS = 5;

const DEPARTMENTS = graphql(`
  query Departments {
    departments
  }
`);

/** Offers the departments that are in use, so that each keeps one spelling. */
export function DepartmentField(): ReactNode {
  const t = usePeopleText();
  const { value, onChange } = useBinding<string>();
  const known = useApiQuery(DEPARTMENTS, {}).data?.departments ?? [];
  const matches = known.includes(value) ? [] : known.filter((name) => name.toLowerCase().includes(value.toLowerCase()));
  return (
    <Stack gap="s">
      <boundFields.Text kind="name" label={t("department")} />
      {matches.length > 0 && (
        <Inline gap="s" wrap>
          {matches.slice(0, MAX_SUGGESTIONS).map((name) => (
            <Chip key={name} text={name} icon={Plus} onPress={() => onChange(name)} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
