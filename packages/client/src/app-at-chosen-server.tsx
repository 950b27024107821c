import { useEffect, useState, type ReactNode } from "react";
import { App } from "./app.tsx";
import type { Device } from "./device/device.ts";
import { atChosenServer, chooseServer } from "./session/chosen-server.ts";
import { ServerChoiceContext } from "./session/session-context.ts";

/** The app on a phone, which unlike a web page is not tied to the server that it came from. */
export function AppAtChosenServer({ device }: { device: Device }): ReactNode {
  const [connected, setConnected] = useState<Device | null>(null);
  useEffect(() => void atChosenServer(device).then(setConnected), [device]);

  async function choose(serverUrl: string): Promise<void> {
    await chooseServer(device, serverUrl);
    setConnected(await atChosenServer(device));
  }

  return (
    <ServerChoiceContext value={{ defaultUrl: device.installation.serverUrl, choose }}>
      {connected && <App key={connected.installation.serverUrl} device={connected} />}
    </ServerChoiceContext>
  );
}
