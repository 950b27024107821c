import { createApiKey } from "../../src/features/api-keys/create-key.ts";
import { revokeApiKey } from "../../src/features/api-keys/revoke-key.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

/** Two keys that work and one that was revoked. Their tokens are thrown away. */
export async function seedApiKeys(demo: Demo): Promise<void> {
  await act(demo, personNamed(demo, FOUNDER.name), localTime(demo.period.start, "10:00"), async (context) => {
    const trial = await createApiKey(context, { name: "Intranet trial", permissions: ["readPeople"], days: 90 });
    await revokeApiKey(context, trial.id);
    await createApiKey(context, { name: "Invoicing", permissions: ["readTimesheets", "saveProjects"], days: 365 });
    await createApiKey(context, { name: "Warehouse turnstile", permissions: ["sendPunches"], days: 730 });
  });
}
