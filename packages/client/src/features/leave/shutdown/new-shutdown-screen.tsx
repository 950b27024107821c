import { parseInput } from "@hr/rules/input/parse-input";
import { shutdownInput, type ShutdownInput } from "@hr/rules/leave/inputs";
import { mayShutDown } from "@hr/rules/leave/shutdown";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { ResultOf } from "gql.tada";
import { useState, type ReactNode } from "react";
import { COMPANY_WIDE_TIMEOUT_MS } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { siteLookup } from "../../organisation/lookups.ts";
import { useCategories, type Category } from "../categories/use-categories.ts";
import { useLeaveText } from "../text.ts";
import { categoryOptions } from "./category-options.ts";
import { useShutdownText } from "./text.ts";

const BOOK_SHUTDOWN = graphql(`
  mutation BookShutdown($input: ShutdownInput!) {
    outcome: bookShutdown(input: $input) {
      booked
      short
    }
  }
`);

type Outcome = ResultOf<typeof BOOK_SHUTDOWN>["outcome"];

interface Values extends Omit<ShutdownInput, "siteId"> {
  siteId: Choice | null;
}

export default function NewShutdownScreen(): ReactNode {
  return <Loaded query={useCategories()}>{({ categories }) => <ShutdownForm categories={categories} />}</Loaded>;
}

function ShutdownForm({ categories }: { categories: Category[] }): ReactNode {
  const t = useShutdownText();
  const words = useLeaveText();
  const navigator = useNavigator();
  const mayCloseAll = mayShutDown(useWorkplace().member, null);
  const bookShutdown = useApiMutation(BOOK_SHUTDOWN, COMPANY_WIDE_TIMEOUT_MS);
  const [incomplete, setIncomplete] = useState<Outcome | null>(null);
  const options = categoryOptions(categories);
  const form = useForm<Values>({
    initial: { siteId: null, categoryId: options[0]?.value ?? "", start: "", end: "", note: "", allowOverdraft: true },
    async save(values) {
      if (!values.siteId && !mayCloseAll) throw new Refusal("REQUIRED", { field: "siteId" });
      const { outcome } = await bookShutdown({
        input: parseInput(shutdownInput, { ...values, siteId: values.siteId?.id }),
      });
      if (outcome.short.length > 0) return setIncomplete(outcome);
      showToast(t("booked", { count: outcome.booked }));
      return navigator.back();
    },
  });

  return (
    <FormScreen form={form} action={t("book")}>
      <Text colour="muted">{t("intro")}</Text>
      <form.Field name="siteId">
        {(field) => (
          <field.Lookup label={t("site")} lookup={siteLookup} optional={mayCloseAll} noneLabel={t("allSites")} />
        )}
      </form.Field>
      <form.Field name="start">{(field) => <field.Date label={words("start")} />}</form.Field>
      <form.Field name="end">{(field) => <field.Date label={words("end")} />}</form.Field>
      <form.Field name="categoryId">
        {(field) => <field.Select label={words("category")} options={options} />}
      </form.Field>
      <form.Field name="allowOverdraft">
        {(field) => <field.Switch label={t("allowOverdraft")} hint={t("overdraftHint")} />}
      </form.Field>
      <form.Field name="note">{(field) => <field.Text label={words("note")} />}</form.Field>
      {incomplete && (
        <Sheet title={t("booked", { count: incomplete.booked })} onClose={() => setIncomplete(null)}>
          <Text>{t("short", { names: incomplete.short.join(", ") })}</Text>
        </Sheet>
      )}
    </FormScreen>
  );
}
