import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Button } from "../../../ui/button.tsx";
import { Segments } from "../../../ui/fields/segments.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { DueList } from "./due-list.tsx";
import { useNextRun } from "./queries.ts";
import { RepaymentList } from "./repayment-list.tsx";
import { RunList } from "./run-list.tsx";
import { useRunsText } from "./text.ts";

const VIEWS = ["due", "runs", "repaid"] as const;

const LISTS = { due: DueList, runs: RunList, repaid: RepaymentList };

export default function PaymentsScreen({ view = "due" }: { view?: string }): ReactNode {
  const t = useRunsText();
  const navigator = useNavigator();
  const nextRun = useNextRun();
  const ChosenList = LISTS[VIEWS.find((known) => known === view) ?? "due"];
  const views = (
    <Segments
      label={t("show")}
      options={VIEWS.map((value) => ({ value, label: t(value) }))}
      value={view}
      onChange={(chosen) => navigator.setParams({ view: chosen, sort: undefined })}
    />
  );
  const footer = (
    <Actions>
      <Button
        label={t("newRun")}
        disabled={nextRun?.people === 0 && nextRun.companyPaidExpenses === 0}
        onPress={() => navigator.open("newPaymentRun")}
      />
    </Actions>
  );

  return (
    <Screen width="wide" scroll={false} footer={footer}>
      <ChosenList views={views} />
    </Screen>
  );
}
