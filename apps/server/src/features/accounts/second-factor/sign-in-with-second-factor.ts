import type { DeviceInput } from "@hr/rules/accounts/inputs";
import type { Runtime } from "../../../services.ts";
import { startSession, type IssuedSession } from "../sessions.ts";
import { spendSecondFactorCode } from "./spend-code.ts";
import { loadWaitingSignIn, spendTicket } from "./waiting-sign-ins.ts";

export async function signInWithSecondFactor(
  runtime: Runtime,
  { ticket, code }: { ticket: string; code: string },
  device: DeviceInput,
): Promise<IssuedSession> {
  const firstStep = await loadWaitingSignIn(runtime, ticket);
  const secondFactorId = await spendSecondFactorCode(runtime, firstStep.accountId, code);
  await spendTicket(runtime, ticket);
  return startSession(runtime, { ...firstStep, device, secondFactorId });
}
