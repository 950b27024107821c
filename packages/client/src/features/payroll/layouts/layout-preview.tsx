import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { Layout } from "@hr/rules/payroll/layout";
import type { ReactNode } from "react";
import { Text as NativeText, Platform, ScrollView } from "react-native";
import { graphql } from "../../../api/graphql.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { MAX_TEXT_SCALE, Text } from "../../../ui/text.tsx";
import { themedStyles } from "../../../ui/theme.ts";
import { useLayoutText } from "./text.ts";

const PREVIEW = graphql(`
  query PreviewPayrollLayout($month: Month!, $input: PayrollLayoutInput!) {
    lines: previewPayrollLayout(month: $month, input: $input)
  }
`);

export function LayoutPreview({ month, layout }: { month: CalendarMonth; layout: Layout }): ReactNode {
  const t = useLayoutText();
  const styles = useStyles();
  const title = t("preview", { month });
  // The name is not in the file, and may not have been typed yet.
  const query = useApiQuery(PREVIEW, { month, input: { ...layout, name: title } }, { preview: true });
  const overflows = layout.kind === "fixedWidth" && query.data?.lines.some((line) => line.includes("#"));

  return (
    <Section padded title={title} footnote={overflows ? t("tooLong") : undefined}>
      <Loaded query={query}>
        {({ lines }) =>
          lines.length === 0 ? (
            <Text colour="muted">{t("noRows")}</Text>
          ) : (
            <ScrollView horizontal tabIndex={0}>
              <NativeText selectable maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.lines}>
                {lines.join("\n")}
              </NativeText>
            </ScrollView>
          )
        }
      </Loaded>
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  lines: {
    fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace",
    fontSize: 13,
    lineHeight: 20,
    color: colours.ink,
  },
}));
