import { App } from "@hr/client/app.tsx";
import type { Session } from "@hr/client/session/create-session.ts";
import type { ReactNode } from "react";
import { enableScreens } from "react-native-screens";
import { browser } from "./device/browser.ts";

// Hides the tabs that are not in sight, so that the keyboard does not wander into them.
enableScreens();

// It uses zod, which stays out of this script.
void import("@hr/client/sync/remove-stray-files.ts").then(({ removeStrayFiles }) => removeStrayFiles(browser));

export default function WebApp({ session }: { session: Session }): ReactNode {
  return <App device={browser} session={session} />;
}
