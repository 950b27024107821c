import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { useNextRun } from "./queries.ts";
import { useRunsText } from "./text.ts";

/** A run that began before the statement arrived may hold such a report. */
export function HeldReports({ isOnRun = false }: { isOnRun?: boolean }): ReactNode {
  const t = useRunsText();
  const navigator = useNavigator();
  const count = useNextRun()?.heldReports ?? 0;
  if (count === 0) return null;

  return (
    <Banner
      tone="warning"
      title={t("held", { count })}
      message={t(isOnRun ? "heldOnRunHint" : "heldHint")}
      action={{ label: t("show"), onPress: () => navigator.open("cardStatements", { view: "toCheck" }) }}
    />
  );
}
