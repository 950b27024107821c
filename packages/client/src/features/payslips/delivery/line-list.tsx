import { DELIVERY_VIEWS, formatPages, type DeliveryView, type LineState } from "@hr/rules/payslips/delivery";
import FileUser from "lucide-react-native/icons/file-user";
import { useState, type ReactNode } from "react";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useCan } from "../../../session/use-access.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Badge } from "../../../ui/badge.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { SearchField } from "../../../ui/fields/text-field.tsx";
import { List } from "../../../ui/list.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import type { Column } from "../../../ui/table.tsx";
import type { Tone } from "../../../ui/theme.ts";
import { usePayslipsText } from "../text.ts";
import { DocumentSheet } from "./document-sheet.tsx";
import { PageSheet } from "./page-sheet.tsx";
import { DELIVERY_LINES, type Delivery, type DeliveryLine } from "./queries.ts";
import { useDeliveryText } from "./text.ts";

const TONES: Partial<Record<LineState, Tone>> = {
  ready: "good",
  opened: "good",
  given: "good",
  toPrint: "accent",
  unopened: "muted",
  sameFile: "muted",
};

interface Props {
  delivery: Delivery;
  view: DeliveryView;
  onView: (view: DeliveryView) => void;
  above: ReactNode;
}

export function LineList({ delivery, view, onView, above }: Props): ReactNode {
  const t = useDeliveryText();
  const common = useCommonText();
  const format = useFormat();
  const navigator = useNavigator();
  const editsPeople = useCan("people.manage");
  const [search, setSearch] = useState("");
  const [chosen, choose] = useState<DeliveryLine | null>(null);

  const { id, status, counts } = delivery;
  const isPublished = status === "published";
  const lines = usePagedQuery(DELIVERY_LINES, { id, view, search }, { polled: true });
  const columns = useColumns(view, isPublished);
  const views = DELIVERY_VIEWS.map((value) => ({ value, label: `${t(value)} (${format.number(counts[value])})` }));

  function actionOf(line: DeliveryLine): RowProps["onPress"] {
    const { documentId, pages, person } = line;
    if (documentId) return () => choose(line);
    if (pages.length > 0) return isPublished ? undefined : () => choose(line);
    return person && editsPeople ? () => navigator.open("personDetails", { id: person.id }) : undefined;
  }

  function rowOf(line: DeliveryLine): RowProps {
    const pages = line.pages.length > 0 ? t("pages", { count: line.pages.length, pages: formatPages(line.pages) }) : "";
    const openedAt = line.openedAt && format.moment(line.openedAt);
    const words =
      view === "doubtful"
        ? { title: pages, subtitle: line.named.join(", ") }
        : { title: line.person?.name ?? "", subtitle: openedAt ?? pages };
    return { ...words, trailing: <StateBadge line={line} />, onPress: actionOf(line) };
  }

  return (
    <>
      <List
        query={lines}
        header={
          <>
            {above}
            <Segments wrap label={t("show")} options={views} value={view} onChange={onView} />
            <SearchField value={search} onChange={setSearch} />
          </>
        }
        empty={{ icon: FileUser, title: search ? common("noMatch") : t("nothingHere") }}
        keyOf={({ person, pages }) => `${person?.id} ${pages[0]}`}
        row={rowOf}
        columns={columns}
      />
      {chosen?.documentId && (
        <DocumentSheet
          id={chosen.documentId}
          name={chosen.person?.name ?? ""}
          isPublished={isPublished}
          onClose={() => choose(null)}
        />
      )}
      {chosen && !chosen.documentId && <PageSheet deliveryId={id} line={chosen} onClose={() => choose(null)} />}
    </>
  );
}

function useColumns(view: DeliveryView, isPublished: boolean): Column<DeliveryLine>[] {
  const t = useDeliveryText();
  const words = usePayslipsText();
  const format = useFormat();

  const person: Column<DeliveryLine> = { heading: t("person"), share: 2, cell: (line) => line.person?.name };
  const pages: Column<DeliveryLine> = { heading: t("pagesHeading"), cell: (line) => formatPages(line.pages) };
  const named: Column<DeliveryLine> = { heading: t("namedOnIt"), share: 3, cell: (line) => line.named.join(", ") };
  const state: Column<DeliveryLine> = {
    heading: words("status"),
    share: 2,
    cell: (line) => <StateBadge line={line} />,
  };
  const opened: Column<DeliveryLine> = {
    heading: t("openedAt"),
    share: 2,
    cell: ({ openedAt }) => openedAt && format.moment(openedAt),
  };

  if (view === "doubtful") return [pages, named, state];
  if (view === "missing") return [person, state];
  return isPublished ? [person, pages, state, opened] : [person, pages, state];
}

function StateBadge({ line: { state, person } }: { line: DeliveryLine }): ReactNode {
  const t = useDeliveryText();
  return <Badge tone={TONES[state] ?? "warning"} label={t(state, { name: person?.name ?? "" })} />;
}
