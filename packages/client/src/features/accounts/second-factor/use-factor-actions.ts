import { Refusal } from "@hr/rules/refusals/refusal";
import { useState } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useSession, useViewer } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { SEND_CODE } from "../use-sign-in.ts";
import type { Setup } from "./setup-form.tsx";
import { useSecondFactorText } from "./text.ts";

const START_SETUP = graphql(`
  mutation StartSecondFactorSetup {
    setup: startSecondFactorSetup {
      id
      secret
      link
      qrRows
      recoveryCodes
    }
  }
`);

const TURN_OFF = graphql(`
  mutation TurnOffSecondFactor {
    turnOffSecondFactor
  }
`);

type Action = () => Promise<void>;

interface FactorActions {
  setup: Setup | null;
  startSetup: Action;
  closeSetup: () => void;
  turnOff: Action;
  /** An action that the server takes only once the person has confirmed who they are. */
  waiting: { action: Action } | null;
  stopWaiting: () => void;
}

export function useFactorActions(hasAuthenticator: boolean): FactorActions {
  const t = useSecondFactorText();
  const session = useSession();
  const { email } = useViewer();
  const { language } = useLocale();
  const confirm = useConfirm();
  const turnOffFactor = useApiMutation(TURN_OFF);
  const [setup, setSetup] = useState<Setup | null>(null);
  const [waiting, setWaiting] = useState<FactorActions["waiting"]>(null);

  async function runOrWait(action: Action): Promise<void> {
    try {
      await action();
    } catch (failure) {
      if (!(failure instanceof Refusal && failure.code === "CONFIRM_IDENTITY")) throw failure;
      if (!hasAuthenticator) await session.api.request(SEND_CODE, { email, language });
      setWaiting({ action });
    }
  }

  async function startSetup(): Promise<void> {
    setSetup((await session.api.request(START_SETUP, {})).setup);
  }

  async function turnOff(): Promise<void> {
    await turnOffFactor({});
    await session.refresh();
    showToast(t("turnedOff"));
  }

  return {
    setup,
    startSetup: () => runOrWait(startSetup),
    closeSetup: () => setSetup(null),
    async turnOff() {
      const question = { title: t("turnOffTitle"), message: t("turnOffMessage"), action: t("turnOff") };
      if (await confirm({ ...question, destructive: true })) await runOrWait(turnOff);
    },
    waiting,
    stopWaiting: () => setWaiting(null),
  };
}
