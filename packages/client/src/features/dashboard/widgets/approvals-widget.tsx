import { sumOf } from "@hr/rules/sum";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { useExtraTimeCount } from "../../approvals/inbox/inbox-counts.tsx";
import { useSubjectHeading } from "../../approvals/subjects.ts";
import { useWidgetText } from "./text.ts";
import { Figure, Lines, NotLoaded, Start, type WidgetProps } from "./widget-parts.tsx";

export function ApprovalsWidget({ dashboard }: WidgetProps): ReactNode {
  const t = useWidgetText();
  const headingOf = useSubjectHeading();
  const format = useFormat();
  const navigator = useNavigator();
  const extraTime = useExtraTimeCount();
  if (!dashboard) return <NotLoaded />;

  const { approvals } = dashboard;
  const total = sumOf(approvals, ({ count }) => count) + extraTime;
  if (total === 0) {
    return <Start message={t("noApprovals")} label={t("openInbox")} onPress={() => navigator.open("inbox")} />;
  }

  const lines = approvals.map(({ subject, count }) => ({ label: headingOf(subject), value: format.number(count) }));
  if (extraTime > 0) lines.push({ label: t("extraTime"), value: format.number(extraTime) });
  const half = Math.ceil(lines.length / 2);
  return (
    <>
      <Figure value={format.number(total)} caption={t("waiting", { count: total })} />
      <Inline gap="xl" align="flex-start">
        <Stack grow>
          <Lines lines={lines.slice(0, half)} />
        </Stack>
        {lines.length > 1 && (
          <Stack grow>
            <Lines lines={lines.slice(half)} />
          </Stack>
        )}
      </Inline>
    </>
  );
}
