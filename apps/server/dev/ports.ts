import { once } from "node:events";
import { createServer } from "node:net";
import { z } from "zod";
import { portFailures } from "../src/http/listen.ts";
import { StartupError } from "../src/startup-error.ts";

const portNumber = z.coerce.number("must be a port number from 1 to 65535").int().min(1).max(65_535);

const portSettings = z.object({
  PORT: portNumber.default(4000),
  WEB_PORT: portNumber.default(8080),
  PHONE_METRO_PORT: portNumber.default(8081),
  WEB_METRO_PORT: portNumber.default(8082),
});

export function readPorts(environment: NodeJS.ProcessEnv): z.output<typeof portSettings> {
  const { data: ports, error } = portSettings.safeParse(environment);
  if (error) throw new StartupError(error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join("\n"));

  const settingOfPort = new Map<number, string>();
  for (const [setting, port] of Object.entries(ports)) {
    const other = settingOfPort.get(port);
    if (other) throw new StartupError(`${other} and ${setting} are both ${port}: change one of them.`);
    settingOfPort.set(port, setting);
  }
  return ports;
}

/** Without this, a taken port would show only after the demo is seeded, and a Metro's would not stop the start. */
export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    const probe = createServer().listen(port);
    await once(probe, "listening").catch((error: NodeJS.ErrnoException) => {
      const reason = portFailures(port, setting)[error.code ?? ""];
      throw reason ? new StartupError(reason) : error;
    });
    await once(probe.close(), "close");
  }
}
