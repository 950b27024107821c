import type { CalendarMonth } from "@hr/rules/calendar/dates";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { usePagedQuery } from "../../../api/use-paged-query.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { List } from "../../../ui/list.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { WAITING_PUNCHES, type WaitingPunches } from "./documents.ts";
import { usePunchFilesText } from "./text.ts";
import { useWaitingText } from "./use-waiting-text.ts";
import { UnknownCodeSheet, UnsettledSheet } from "./waiting-sheets.tsx";

const CHECK_AGAIN = graphql(`
  mutation CheckWaitingPunches {
    checkWaitingPunches
  }
`);

function keyOf({ codeKind, code, memberId, reason, start }: WaitingPunches): string {
  return [codeKind, code, memberId, reason, start].join();
}

export default function WaitingScreen({ month }: { month?: CalendarMonth }): ReactNode {
  const t = usePunchFilesText();
  const text = useWaitingText();
  const navigator = useNavigator();
  const checkAgain = useApiMutation(CHECK_AGAIN);
  const waiting = usePagedQuery(WAITING_PUNCHES, { month });
  const [chosen, setChosen] = useState<WaitingPunches | null>(null);
  const close = (): void => setChosen(null);
  const showAll = { label: t("showAll"), onPress: () => navigator.setParams({ month: undefined }) };

  async function check(): Promise<void> {
    await checkAgain({});
    showToast(t("checking"));
  }

  const footer = (
    <>
      <Text variant="small" colour="muted">
        {t("checkHint")}
      </Text>
      <Actions>
        <Button kind="secondary" label={t("checkAgain")} onPress={check} />
      </Actions>
    </>
  );

  return (
    <Screen width="wide" scroll={false} footer={Boolean(waiting.data?.length) && footer}>
      <List
        query={waiting}
        header={month && <Banner tone="muted" message={t("ofMonth", { month })} action={showAll} />}
        empty={{ icon: CircleCheck, title: t("nothingWaits") }}
        keyOf={keyOf}
        row={(item) => ({ title: text.who(item), subtitle: text.summary(item), onPress: () => setChosen(item) })}
        columns={[
          { heading: t("who"), cell: text.who },
          { heading: t("dates"), cell: text.when },
          { heading: t("which"), cell: text.which },
          { heading: t("why"), cell: text.why, share: 1.6 },
        ]}
      />
      {chosen?.memberId === null && <UnknownCodeSheet item={chosen} onClose={close} />}
      {chosen && chosen.memberId !== null && (
        <UnsettledSheet item={chosen} memberId={chosen.memberId} onClose={close} />
      )}
    </Screen>
  );
}
