import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { Connectivity } from "../device/device.ts";
import type { Session } from "../session/create-session.ts";

/** Restores the session, and checks it whenever the connection or the person comes back. */
export function useLifecycle(session: Session, connectivity: Connectivity): void {
  useEffect(() => {
    void session.restore();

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
  }, [session, connectivity]);
}
