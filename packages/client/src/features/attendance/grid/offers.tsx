import type { OfferKind } from "@hr/rules/attendance/grid/offers";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { useApi } from "../../../api/api-context.ts";
import { Chip } from "../../../ui/chip.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Row } from "../../../ui/row.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import type { PressHandler } from "../../../ui/use-press.ts";
import { ABSENCE_FIXES, BatchSheet, type Batch } from "../batches/batch-sheet.tsx";
import { MONTH_PROBLEMS, type GridView, type MonthProblems } from "./documents.ts";
import { useOfferText } from "./text.ts";

const DAYS_OF_AN_OFFER = 200;

const FIXES: Record<OfferKind, Batch["kinds"]> = {
  missingOut: ["punches"],
  missingBreak: ["punches"],
  absence: ABSENCE_FIXES,
  extraTime: ["extraTime"],
};

/** Something else that is to do, and where. */
export interface OtherWork {
  text: string;
  onPress: PressHandler;
}

interface Props {
  view: GridView;
  offers: MonthProblems["offers"];
  otherWork: OtherWork[];
}

/** Offers to fix the problems of each kind together. */
export function Offers({ view, offers, otherWork }: Props): ReactNode {
  const offerText = useOfferText();
  const api = useApi();
  const [batch, setBatch] = useState<Batch | null>(null);

  async function open(offer: OfferKind): Promise<void> {
    const { page } = await api.request(MONTH_PROBLEMS, { view, offer, page: { offset: 0, limit: DAYS_OF_AN_OFFER } });
    setBatch({ kinds: FIXES[offer], days: page.items, hasMore: page.nextOffset !== null });
  }

  const fixes = offers.map(({ kind, count }) => ({
    text: offerText(kind, { count }),
    highlighted: true,
    onPress: () => open(kind),
  }));
  return (
    <>
      <WorkList items={[...fixes, ...otherWork]} />
      {batch && <BatchSheet batch={batch} onClose={() => setBatch(null)} />}
    </>
  );
}

function WorkList({ items }: { items: (OtherWork & { highlighted?: boolean })[] }): ReactNode {
  const wide = useIsWide();
  if (items.length === 0) return null;
  return wide ? (
    <Inline wrap>
      {items.map((item) => (
        <Chip key={item.text} icon={ChevronRight} {...item} />
      ))}
    </Inline>
  ) : (
    <Section>
      {items.map(({ text, onPress }) => (
        <Row key={text} title={text} onPress={onPress} />
      ))}
    </Section>
  );
}
