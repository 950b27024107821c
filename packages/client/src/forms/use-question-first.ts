import type { Question } from "../device/device.ts";
import { useConfirm } from "../ui/overlays/confirm.tsx";
import type { FormStatus } from "./use-form.ts";

/** The form, with a question before it is sent. Hand in the question only while a value is unlikely. */
export function useQuestionFirst(form: FormStatus, question: Question | null): FormStatus {
  const confirm = useConfirm();

  async function askThenSubmit(): Promise<void> {
    if (!question || (await confirm(question))) form.submit();
  }

  return { ...form, submit: () => void askThenSubmit() };
}
