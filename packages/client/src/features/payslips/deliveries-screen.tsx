import type { DeliveryStatus } from "@hr/rules/payslips/delivery";
import FileUser from "lucide-react-native/icons/file-user";
import { useState, type ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { usePagedQuery } from "../../api/use-paged-query.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { useCan } from "../../session/use-access.ts";
import { useCommonText } from "../../text/common-text.ts";
import { useFormat } from "../../text/use-format.ts";
import { Badge } from "../../ui/badge.tsx";
import { EmptyState } from "../../ui/empty-state.tsx";
import { SearchField } from "../../ui/fields/text-field.tsx";
import { Screen } from "../../ui/layout/screen.tsx";
import { List } from "../../ui/list.tsx";
import { ConsultantSwitch } from "./consultant-switch.tsx";
import { usePayslipsText } from "./text.ts";
import { UploadFooter } from "./upload-footer.tsx";

const TONES = { splitting: "accent", failed: "bad", draft: "muted", published: "good" } as const;

const DELIVERIES = graphql(`
  query Deliveries($search: String!, $page: PageInput) {
    page: deliveries(search: $search, page: $page) {
      items {
        id
        title
        recipientName
        status
        uploaderName
        uploadedAt
        people
        opened
      }
      nextOffset
    }
  }
`);

export default function DeliveriesScreen(): ReactNode {
  const t = usePayslipsText();
  const manages = useCan("payslips.manage");
  const { deliversPayslips } = useWorkplace().flags;
  if (!manages && !deliversPayslips) {
    return <EmptyState icon={FileUser} title={t("notAllowed")} message={t("notAllowedHint")} />;
  }

  return (
    <Screen width="wide" scroll={false} footer={<UploadFooter />}>
      <DeliveryList above={manages && <ConsultantSwitch />} />
    </Screen>
  );
}

function DeliveryList({ above }: { above: ReactNode }): ReactNode {
  const t = usePayslipsText();
  const common = useCommonText();
  const format = useFormat();
  const navigator = useNavigator();
  const [search, setSearch] = useState("");
  const deliveries = usePagedQuery(DELIVERIES, { search });

  function openedOf({ status, opened, people }: { status: DeliveryStatus; opened: number; people: number }): string {
    return status === "published" ? t("openedOf", { opened, people }) : "";
  }

  return (
    <List
      query={deliveries}
      header={
        <>
          {above}
          <SearchField value={search} onChange={setSearch} />
        </>
      }
      empty={
        search
          ? { icon: FileUser, title: common("noMatch") }
          : { icon: FileUser, title: t("empty"), message: t("emptyHint") }
      }
      keyOf={({ id }) => id}
      row={(delivery) => ({
        title: titleOf(delivery),
        subtitle:
          delivery.status === "published"
            ? `${t("opened")}: ${openedOf(delivery)}`
            : format.moment(delivery.uploadedAt),
        trailing: <StatusBadge status={delivery.status} />,
        onPress: () => navigator.open("delivery", { id: delivery.id }),
      })}
      columns={[
        { heading: t("document"), share: 3, cell: titleOf },
        { heading: t("uploaded"), share: 1.5, cell: ({ uploadedAt }) => format.moment(uploadedAt) },
        { heading: t("uploadedBy"), share: 1.5, cell: ({ uploaderName }) => uploaderName },
        { heading: t("opened"), cell: openedOf },
        { heading: t("status"), cell: ({ status }) => <StatusBadge status={status} /> },
      ]}
    />
  );
}

function titleOf({ title, recipientName }: { title: string; recipientName: string | null }): string {
  return recipientName ? `${title} · ${recipientName}` : title;
}

function StatusBadge({ status }: { status: DeliveryStatus }): ReactNode {
  const t = usePayslipsText();
  return <Badge tone={TONES[status]} label={t(status)} />;
}
