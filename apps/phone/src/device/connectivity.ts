import type { Connectivity } from "@hr/client/device/device.ts";
import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { AppState } from "react-native";

// A company's server may be on a network with no way to the internet, so only the link itself counts.
configure({ reachabilityShouldRun: () => false });

// iOS reports no change to an app in the background, which could then come back believing itself offline.
AppState.addEventListener("change", (state) => {
  if (state === "active") void refresh();
});

export const connectivity: Connectivity = {
  watch: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
