import { useState, type ReactNode } from "react";
import { useFormat } from "../text/use-format.ts";
import { Badge } from "../ui/badge.tsx";
import { Banner } from "../ui/banner.tsx";
import { Section } from "../ui/layout/section.tsx";
import { Inline, Stack } from "../ui/layout/stack.tsx";
import { Row } from "../ui/row.tsx";
import { Text } from "../ui/text.tsx";
import type { ImportReport } from "./report.ts";
import { useImportText } from "./text.ts";

const OUTCOMES = ["added", "changed", "unchanged"] as const;
const TONES = { added: "good", changed: "accent", unchanged: "muted" } as const;

export function ImportCounts({ report }: { report: ImportReport }): ReactNode {
  const t = useImportText();
  const format = useFormat();
  return (
    <Section padded>
      <Inline>
        {OUTCOMES.map((outcome) => (
          <Stack key={outcome} gap="none" align="center" grow>
            <Text variant="title" colour={report[outcome] > 0 ? "ink" : "muted"}>
              {format.number(report[outcome])}
            </Text>
            <Text variant="small" colour="muted">
              {t(outcome)}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Section>
  );
}

const ITEMS_AT_A_TIME = 100;

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const t = useImportText();
  const [count, setCount] = useState(ITEMS_AT_A_TIME);
  const shown = report.items.slice(0, count);
  const rest = report.added + report.changed + report.unchanged - shown.length;
  return (
    <>
      <ImportCounts report={report} />
      {report.notes.map((note) => (
        <Banner key={note} message={note} />
      ))}
      {report.items.length > 0 && (
        <Section title={t("preview")} footnote={rest > 0 ? t("more", { rest }) : undefined}>
          {shown.map(({ title, detail, outcome }, index) => (
            <Row
              key={index}
              title={title}
              subtitle={detail}
              trailing={<Badge tone={TONES[outcome]} label={t(`${outcome}Item`)} />}
            />
          ))}
          {count < report.items.length && (
            <Row title={t("showMore")} onPress={() => setCount(count + ITEMS_AT_A_TIME)} />
          )}
        </Section>
      )}
    </>
  );
}
