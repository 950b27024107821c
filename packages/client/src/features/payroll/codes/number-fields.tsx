import type { CalendarMonth } from "@hr/rules/calendar/dates";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useBinding } from "../../../forms/bound-fields.tsx";
import type { Form } from "../../../forms/use-form.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { SearchField, TextField } from "../../../ui/fields/text-field.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Text } from "../../../ui/text.tsx";
import { useCodesText } from "./text.ts";
import type { CodesValues } from "./use-codes-form.ts";

const NUMBERS = graphql(`
  query PayrollNumbers($month: Month!, $search: String!, $page: PageInput) {
    page: payrollNumbers(month: $month, search: $search, page: $page) {
      items {
        id
        name
        payrollNumber
      }
      nextOffset
    }
  }
`);

export function NumberFields({ form, month }: { form: Form<CodesValues>; month: CalendarMonth }): ReactNode {
  const t = useCodesText();
  const common = useCommonText();
  const [search, setSearch] = useState("");
  const query = usePagedQuery(NUMBERS, { month, search });

  return (
    <Section padded title={t("numbers")}>
      <SearchField value={search} onChange={setSearch} />
      <Loaded query={query}>
        {(people) =>
          people.map(({ id, name, payrollNumber }) => (
            <form.Field key={id} name={`numbers.${id}`}>
              {() => <NumberField label={name} stored={payrollNumber ?? ""} />}
            </form.Field>
          ))
        }
      </Loaded>
      {query.data?.length === 0 && <Text colour="muted">{common("noMatch")}</Text>}
      {query.hasMore && <Button kind="plain" label={t("showMore")} onPress={() => query.loadMore?.()} />}
    </Section>
  );
}

function NumberField({ label, stored }: { label: string; stored: string }): ReactNode {
  const { value: typed, ...binding } = useBinding<string | undefined>();
  return <TextField kind="code" label={label} value={typed ?? stored} {...binding} />;
}
