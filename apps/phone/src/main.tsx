import { App } from "@hr/client/app.tsx";
import { registerRootComponent } from "expo";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { phone } from "./device/phone.ts";

function PhoneApp(): ReactNode {
  return (
    <>
      <StatusBar />
      <App device={phone} />
    </>
  );
}

registerRootComponent(PhoneApp);
