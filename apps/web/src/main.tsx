import { App } from "@hr/client/app.tsx";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { enableScreens } from "react-native-screens";
import { browser } from "./device/browser.ts";

// Hides the tabs that are not in sight, so that the keyboard does not wander into them.
enableScreens();

function WebApp(): ReactNode {
  return <App device={browser} />;
}

registerRootComponent(WebApp);
void import("@hr/client/sync/remove-stray-files.ts").then(({ removeStrayFiles }) => removeStrayFiles(browser));
