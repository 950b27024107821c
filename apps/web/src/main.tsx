import "./configure-zod.ts";
// It changes the address, which React Native for Web reads only once, as it loads.
import "./device/sign-in-browser.ts";
import { App } from "@hr/client/app.tsx";
import { removeOrphanedFiles } from "@hr/client/sync/remove-orphaned-files.ts";
import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import { browser } from "./device/browser.ts";
import { guardDoubleClicks } from "./double-clicks.ts";

const WORKER_DELAY_MS = 3000;

// Hides the tabs that are not shown, so that the keyboard does not wander into them.
enableScreens();
guardDoubleClicks();
registerRootComponent(() => <App device={browser} />);

void removeOrphanedFiles(browser);
// The worker downloads every screen, so the first one gets a head start. A page that did not come by HTTPS has none.
setTimeout(() => void navigator.serviceWorker?.register("/service-worker.js"), WORKER_DELAY_MS);
