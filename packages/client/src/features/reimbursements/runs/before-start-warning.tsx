import type { ReactNode } from "react";
import { Banner } from "../../../ui/banner.tsx";
import type { Run } from "./queries.ts";
import { useRunsText } from "./text.ts";

export function BeforeStartWarning({ run, date }: { run: Run; date: string }): ReactNode {
  const t = useRunsText();
  return (
    date !== "" && date < run.startedOn && <Banner tone="warning" message={t("beforeStart", { date: run.startedOn })} />
  );
}
