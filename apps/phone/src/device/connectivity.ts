import type { Connectivity } from "@hr/client/device/device.ts";
import { addEventListener, configure } from "@react-native-community/netinfo";

// A company's server may be on a network with no way to the internet, so only the link itself counts.
configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watch: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
