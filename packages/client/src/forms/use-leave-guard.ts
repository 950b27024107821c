import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useDevice } from "../device/device-context.ts";
import { useCommonText } from "../text/common-text.ts";
import { useConfirm } from "../ui/overlays/confirm.tsx";
import type { FormStatus } from "./use-form.ts";

/**
 * Asks before unsaved changes are lost by leaving the screen or closing the browser's tab. Gives the function that
 * does the same for any other way out.
 */
export function useLeaveGuard({ unsaved, busy }: Pick<FormStatus, "unsaved" | "busy">): (leave: () => void) => void {
  const t = useCommonText();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { page } = useDevice();

  function askThen(leave: () => void): void {
    const question = { title: t("discardTitle"), message: t("discardMessage"), action: t("discard") };
    if (unsaved) void confirm({ ...question, destructive: true }).then((yes) => yes && leave());
    else leave();
  }

  // A save leaves the screen by itself.
  usePreventRemove(unsaved && !busy, ({ data }) => askThen(() => navigation.dispatch(data.action)));
  useEffect(() => (unsaved ? page?.askBeforeClosing() : undefined), [page, unsaved]);

  return askThen;
}
