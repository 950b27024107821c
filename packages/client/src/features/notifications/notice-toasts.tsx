import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { showToast } from "../../ui/overlays/toasts.tsx";
import { useNoticeSummary } from "./notice-summary.tsx";
import { useOpenNotice } from "./use-open-notice.ts";

/** Raises a toast when a notice arrives. What was there when the app opened is left to the badge. */
export function NoticeToasts(): ReactNode {
  const summary = useNoticeSummary();
  const openNotice = useEffectEvent(useOpenNotice());
  const previous = useRef(summary);

  useEffect(() => {
    const latest = summary?.latest;
    const hasArrived = previous.current !== undefined && latest?.id !== previous.current.latest?.id;
    previous.current = summary;
    if (hasArrived && latest && !latest.read) showToast(latest.text, { onPress: () => openNotice(latest) });
  }, [summary]);

  return null;
}
