// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { AppAtChosenServer } from "@hr/client/app-at-chosen-server.tsx";
import { removeOrphanedFiles } from "@hr/client/sync/remove-orphaned-files.ts";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { startBackgroundTask } from "./background-task.ts";
import { phone } from "./device/phone.ts";

function PhoneApp(): ReactNode {
  return (
    <>
      <StatusBar />
      <AppAtChosenServer device={phone} />
    </>
  );
}

void preventAutoHideAsync();
startBackgroundTask();
registerRootComponent(PhoneApp);
void removeOrphanedFiles(phone);
