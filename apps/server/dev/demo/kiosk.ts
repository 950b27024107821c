import { randomUUID } from "node:crypto";
import { issuePin } from "../../src/features/terminals/kiosk/credentials.ts";
import { addKiosk, pairKiosk } from "../../src/features/terminals/kiosk/pairing.ts";
import { printSiteBadges } from "../../src/features/terminals/kiosk/print-badges.ts";
import { switchOn } from "./areas.ts";
import { FOUNDER } from "./cast.ts";
import { act, personNamed, type Demo } from "./demo.ts";

/** The plant has a kiosk at its gate. Everyone there has a badge, and one worker has a PIN too. */
export async function seedKiosk(demo: Demo): Promise<void> {
  const { code } = await act(demo, personNamed(demo, FOUNDER.name), demo.runtime.clock(), async (context) => {
    const { db } = context;
    await switchOn(context, "terminals");

    const plant = await db.selectFrom("sites").select("id").where("name", "=", "Verona").executeTakeFirstOrThrow();
    await printSiteBadges(context, plant.id);
    await issuePin(context, personNamed(demo, "Anna Zanetti").id);
    return addKiosk(context, { name: "Main gate", siteId: plant.id });
  });
  await pairKiosk(demo.runtime, { code, pairingId: randomUUID() });
}
