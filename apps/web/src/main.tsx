import { createSession } from "@hr/client/session/create-session.ts";
import { registerRootComponent } from "expo";
import { lazy } from "react";
import { browser } from "./device/browser.ts";

// The server says who is signed in while the app's larger script is still on its way.
const session = createSession(browser);
void session.restore();

const WebApp = lazy(() => import("./web-app.tsx"));

registerRootComponent(() => <WebApp session={session} />);
