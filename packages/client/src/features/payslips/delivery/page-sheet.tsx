import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { ExportButton } from "../../../ui/export-button.tsx";
import { Text } from "../../../ui/text.tsx";
import { recipientLookup } from "../recipient-lookup.ts";
import type { DeliveryLine } from "./queries.ts";
import { useDeliveryText } from "./text.ts";

const EXPORT_PAGE = graphql(`
  mutation ExportDeliveryPage($id: Id!, $page: Int!) {
    exportId: exportDeliveryPage(id: $id, page: $page)
  }
`);

const GIVE_PAGE = graphql(`
  mutation GiveDeliveryPage($id: Id!, $page: Int!, $memberId: Id) {
    giveDeliveryPage(id: $id, page: $page, memberId: $memberId)
  }
`);

interface Props {
  deliveryId: string;
  line: DeliveryLine;
  onClose: () => void;
}

/** A doubtful page: look at it, and say whose it is. */
export function PageSheet({ deliveryId: id, line, onClose }: Props): ReactNode {
  const t = useDeliveryText();
  const exportPage = useApiMutation(EXPORT_PAGE);
  const givePage = useApiMutation(GIVE_PAGE);
  const [page = 1] = line.pages;

  const form = useForm({
    initial: { person: line.person },
    save: ({ person }) => givePage({ id, page, memberId: person?.id }).then(onClose),
  });

  return (
    <FormSheet form={form} title={t("pages", { count: 1, pages: page })} onClose={onClose}>
      {line.named.length > 0 && <Text>{`${t("namedOnIt")}: ${line.named.join(", ")}`}</Text>}
      <ExportButton
        kind="secondary"
        label={t("openPage")}
        start={async () => (await exportPage({ id, page })).exportId}
      />
      <form.Field name="person">
        {(field) => (
          <field.Lookup
            optional
            label={t("giveTo")}
            hint={t("giveHint")}
            noneLabel={t("toNobody")}
            lookup={recipientLookup}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
