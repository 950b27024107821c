import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Device } from "../device/device.ts";
import type { Session } from "../session/create-session.ts";
import type { WaitingLink } from "../session/waiting-link.ts";

/** Restores the session, and checks it whenever the connection or the person comes back. True once it is restored. */
export function useLifecycle({ connectivity, splash }: Device, session: Session, waitingLink: WaitingLink): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => waitingLink.watch(), [waitingLink]);
  useEffect(() => (started ? splash?.hide() : undefined), [started, splash]);

  useEffect(() => {
    void Promise.allSettled([session.restore(), waitingLink.restore()]).then(() => setStarted(true));

    const stopWatching = connectivity.watch((online) => {
      onlineManager.setOnline(online);
      if (online) void session.refresh();
    });
    const appState = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") void session.refresh();
    });
    return () => {
      stopWatching();
      appState.remove();
    };
  }, [session, waitingLink, connectivity]);

  return started;
}
