import { spanTimes } from "@hr/rules/attendance/punch-times";
import { useState, type ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Row, type RowProps } from "../../../ui/row.tsx";
import { BatchSheet, type Batch } from "../batches/batch-sheet.tsx";
import { useBatchAction } from "../batches/text.ts";
import { useBatchKinds } from "../batches/use-batch-kinds.ts";
import { useAttendanceText } from "../text.ts";
import type { GridDay } from "./documents.ts";
import { useGridText } from "./text.ts";

interface Props {
  day: GridDay;
  onCorrect: (() => void) | undefined;
  leaveFor: (open: () => void) => void;
}

/** What the member can do with one day. Its extra time has a section of its own. */
export function DayActions({ day, onCorrect, leaveFor }: Props): ReactNode {
  const t = useGridText();
  const words = useAttendanceText();
  const actionOf = useBatchAction();
  const navigator = useNavigator();
  const { memberId, date, request } = day;
  const { permissions } = useAccessTo({ memberId });
  const kinds = useBatchKinds().filter(
    (kind) => day.actions.includes(kind) && kind !== "punches" && kind !== "extraTime",
  );
  const [batch, setBatch] = useState<Batch | null>(null);

  const rows: RowProps[] = [];
  if (request)
    rows.push({ title: t("openRequest"), onPress: () => leaveFor(() => navigator.open("request", request)) });
  if (onCorrect) rows.push({ title: words("correct"), subtitle: spanTimes(day.suggestion), onPress: onCorrect });
  for (const kind of kinds)
    rows.push({ title: actionOf(kind), onPress: () => setBatch({ kinds: [kind], days: [day] }) });
  if (permissions.includes("leave.view") && day.leave.length > 0) {
    rows.push({ title: t("openLeave"), onPress: () => leaveFor(() => navigator.open("personLeave", { memberId })) });
  }
  if (permissions.includes("leave.request") && !day.isDayOff) {
    rows.push({
      title: kinds.includes("leave") ? t("partLeave") : actionOf("leave"),
      onPress: () => leaveFor(() => navigator.open("newLeave", { memberId, date })),
    });
  }

  return (
    <>
      {rows.length > 0 && (
        <Section>
          {rows.map((row) => (
            <Row key={row.title} {...row} />
          ))}
        </Section>
      )}
      {batch && <BatchSheet batch={batch} onClose={() => setBatch(null)} />}
    </>
  );
}
