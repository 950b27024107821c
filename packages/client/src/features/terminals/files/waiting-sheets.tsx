import { parseInput } from "@hr/rules/input/parse-input";
import { codeMatchInput, waitingPunchesInput } from "@hr/rules/terminals/file-punch";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Button } from "../../../ui/button.tsx";
import type { Choice } from "../../../ui/fields/lookup-field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { Sheet } from "../../../ui/overlays/sheet.tsx";
import { Text } from "../../../ui/text.tsx";
import { addressLookup } from "../../people/lookups.ts";
import type { WaitingPunches } from "./documents.ts";
import { usePunchFilesText } from "./text.ts";
import { useWaitingText } from "./use-waiting-text.ts";

const MATCH_CODE = graphql(`
  mutation MatchPunchCode($codeKind: PunchCodeKind!, $code: String!, $memberId: Id!, $keepsBadge: Boolean!) {
    matchPunchCode(codeKind: $codeKind, code: $code, memberId: $memberId, keepsBadge: $keepsBadge)
  }
`);

const LEAVE_OUT = graphql(`
  mutation LeaveOutPunches($input: WaitingPunchesInput!) {
    leaveOutPunches(input: $input)
  }
`);

interface Props {
  item: WaitingPunches;
  onClose: () => void;
}

export function UnknownCodeSheet({ item, onClose }: Props): ReactNode {
  const t = usePunchFilesText();
  const text = useWaitingText();
  const matchCode = useApiMutation(MATCH_CODE);
  const form = useForm<{ memberId: Choice | null; keepsBadge: boolean }>({
    initial: { memberId: null, keepsBadge: true },
    async save({ memberId, keepsBadge }) {
      await matchCode(parseInput(codeMatchInput, { ...item, memberId: memberId?.id, keepsBadge }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={text.who(item)}
      action={t("match")}
      otherActions={<LeaveOutButton item={item} onClose={onClose} />}
      onClose={onClose}
    >
      <Text>{`${text.when(item)} · ${text.which(item)}`}</Text>
      <form.Field name="memberId">{(field) => <field.Lookup label={t("whose")} lookup={addressLookup} />}</form.Field>
      {item.codeKind === "badge" && (
        <form.Field name="keepsBadge">
          {(field) => <field.Switch label={t("keepsBadge")} hint={t("keepsBadgeHint")} />}
        </form.Field>
      )}
    </FormSheet>
  );
}

export function UnsettledSheet({ item, memberId, onClose }: Props & { memberId: string }): ReactNode {
  const t = usePunchFilesText();
  const text = useWaitingText();
  const navigator = useNavigator();
  const isAboutEmployment = item.reason === "outsideEmployment";

  function open(): void {
    onClose();
    if (isAboutEmployment) navigator.open("person", { id: memberId });
    else navigator.open("attendanceDay", { memberId, date: item.start });
  }

  const footer = (
    <Actions>
      <LeaveOutButton item={item} onClose={onClose} />
      <Button label={t(isAboutEmployment ? "openPerson" : "openDay")} onPress={open} />
    </Actions>
  );

  return (
    <Sheet title={text.who(item)} footer={footer} onClose={onClose}>
      <Text>{text.summary(item)}</Text>
    </Sheet>
  );
}

function LeaveOutButton({ item, onClose }: Props): ReactNode {
  const t = usePunchFilesText();
  const confirm = useConfirm();
  const leaveOut = useApiMutation(LEAVE_OUT);

  async function askToLeaveOut(): Promise<void> {
    const title = t("leaveOutTitle", { count: item.count });
    if (!(await confirm({ title, message: t("leaveOutMessage"), action: t("leaveOutNow"), destructive: true }))) return;
    await leaveOut({ input: parseInput(waitingPunchesInput, item) });
    onClose();
  }

  return <Button kind="danger" label={t("leaveOut")} onPress={askToLeaveOut} />;
}
