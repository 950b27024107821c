import { Refusal } from "@hr/rules/refusals/refusal";
import type { ReactNode } from "react";
import { refusalDetails } from "../../../api/refusal-details.ts";
import { useImportText } from "../../../imports/text.ts";
import { useFailureText } from "../../../refusals/use-failure-text.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Row } from "../../../ui/row.tsx";
import { useAttendanceText } from "../../attendance/text.ts";
import type { PunchFilePreview } from "./documents.ts";
import { usePunchFilesText } from "./text.ts";

export function FilePreview({ preview }: { preview: PunchFilePreview }): ReactNode {
  const t = usePunchFilesText();
  const words = useAttendanceText();
  const format = useFormat();
  const { start, end, unknownCount, unknownCodes, punches } = preview;
  const codes = unknownCodes.join(", ") + (unknownCount > unknownCodes.length ? ", …" : "");

  return (
    <>
      <Section>
        <Row
          title={t("newPunches")}
          subtitle={start && end && format.period({ start, end })}
          value={format.number(preview.newCount)}
        />
        <Row title={t("people")} value={format.number(preview.peopleCount)} />
        <Row title={t("knownPunches")} value={format.number(preview.knownCount)} />
      </Section>
      {unknownCount > 0 && (
        <Banner title={t("unknown", { count: unknownCount })} message={t("unknownHint", { codes })} />
      )}
      {preview.unreadableCount > 0 && <UnreadableLines preview={preview} />}
      {punches.length > 0 && (
        <Section title={t("firstPunches")}>
          {punches.map(({ code, name, date, time, pressed }, index) => (
            <Row
              key={index}
              title={name ?? code}
              subtitle={format.date(date)}
              value={pressed ? `${words(pressed)} ${time}` : time}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function UnreadableLines({ preview: { unreadable, unreadableCount } }: { preview: PunchFilePreview }): ReactNode {
  const t = usePunchFilesText();
  const words = useImportText();
  const failureText = useFailureText();
  const rest = unreadableCount - unreadable.length;

  return (
    <Section
      title={t("unreadable", { count: unreadableCount })}
      footnote={rest > 0 ? words("more", { rest }) : undefined}
    >
      {unreadable.map(({ line, text, code, values }) => {
        const reason = failureText(Refusal.from(refusalDetails.parse({ code, values: JSON.parse(values) })));
        return <Row key={line} title={t("line", { line, reason })} subtitle={text} brief />;
      })}
    </Section>
  );
}
