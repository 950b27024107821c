import { addDays, weekNumberOf, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import type { RosterView } from "@hr/rules/schedules/roster/view";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../../api/graphql.ts";
import { useApiMutation } from "../../../../api/use-api-mutation.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { Button, IconButton } from "../../../../ui/button.tsx";
import { OptionSheet } from "../../../../ui/fields/option-sheet.tsx";
import { useConfirm } from "../../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../../ui/overlays/toasts.tsx";
import { useShowFailure } from "../../../../ui/overlays/use-show-failure.ts";
import { useRosterText } from "../text.ts";
import { useIsRoomy } from "./columns.ts";

const WEEKS_BACK = 8;

const COPY_ROSTER = graphql(`
  mutation CopyRoster($view: RosterViewInput!, $from: Date!) {
    copyRoster(view: $view, from: $from)
  }
`);

export function CopyWeekButton({ view, draftCount }: { view: RosterView; draftCount: number }): ReactNode {
  const t = useRosterText();
  const format = useFormat();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const send = useApiMutation(COPY_ROSTER);
  const [open, setOpen] = useState(false);
  const roomy = useIsRoomy();
  const button = { icon: Copy, label: t("copy"), onPress: () => setOpen(true) };
  const weeks = Array.from({ length: WEEKS_BACK }, (_, index) => weekOf(addDays(view.start, -7 * (index + 1))));

  async function copy(from: CalendarDate): Promise<void> {
    const question = {
      title: t("discardTitle", { count: draftCount }),
      message: t("copyReplaces"),
      action: t("copyAnyway"),
    };
    if (draftCount > 0 && !(await confirm({ ...question, destructive: true }))) return;

    const { copyRoster: count } = await send({ view, from });
    showToast(count > 0 ? t("copied", { count }) : t("nothingCopied"));
  }

  return (
    <>
      {roomy ? <Button kind="secondary" {...button} /> : <IconButton {...button} />}
      {open && (
        <OptionSheet
          title={t("copyTitle", { number: weekNumberOf(view.start) })}
          options={weeks.map((week) => ({
            value: week.start,
            label: t("week", { number: weekNumberOf(week.start) }),
            detail: format.period(week),
          }))}
          isChosen={() => false}
          onChoose={(from) => void copy(from).catch(showFailure)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
