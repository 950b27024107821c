import { addDays } from "@hr/rules/calendar/dates";
import type { MinorUnits } from "@hr/rules/money/currency";
import { saveCard, selectCards } from "../../src/features/cards/cards.ts";
import { storeStatement } from "../../src/features/cards/import/store-statement.ts";
import { markChargePrivate } from "../../src/features/cards/resolve-charge.ts";
import { switchOn } from "./areas.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, type Demo } from "./demo.ts";

const CARDS = [
  { holder: "Giulia Rossi", lastFour: "4417" },
  { holder: "Marco Bianchi", lastFour: "0932" },
];

interface DemoCharge {
  lastFour: string;
  /** Counted in days from today. */
  day: number;
  merchant: string;
  amount: MinorUnits;
  original?: { originalAmount: MinorUnits; originalCurrency: string };
}

const PRIVATE_MERCHANT = "FARMACIA CENTRALE MILANO";

const CHARGES: DemoCharge[] = [
  {
    lastFour: "4417",
    day: -12,
    merchant: "HOTEL LAGO LUGANO",
    amount: 196_42,
    original: { originalAmount: 184_00, originalCurrency: "CHF" },
  },
  // With a tip.
  { lastFour: "4417", day: -11, merchant: "SUMUP *OSTERIA CONFINE", amount: 40_00 },
  { lastFour: "4417", day: -8, merchant: "CARTOLERIA MANZONI", amount: 31_90 },
  { lastFour: "4417", day: -7, merchant: PRIVATE_MERCHANT, amount: 12_60 },
  // He has claimed it as paid by himself.
  { lastFour: "0932", day: -9, merchant: "RISTORANTE DARSENA", amount: 44_00 },
  { lastFour: "0932", day: -6, merchant: "FERROVIE VELOCI WEB", amount: 89_00 },
  { lastFour: "0932", day: -5, merchant: "FERROVIE VELOCI WEB", amount: -22_25 },
];

export async function seedCards(demo: Demo): Promise<void> {
  const today = demo.period.end;

  await act(demo, personNamed(demo, FOUNDER.name), localTime(addDays(today, -2), "09:30"), async (context) => {
    await switchOn(context, "cards");
    for (const { holder, lastFour } of CARDS) {
      await saveCard(context, { memberId: personNamed(demo, holder).id, lastFour, label: "Visa", active: true });
    }

    const cards = await selectCards(context.db).execute();
    const lines = cards.flatMap((card) =>
      CHARGES.filter(({ lastFour }) => lastFour === card.lastFour).map(({ day, merchant, amount, original }) => ({
        card,
        date: addDays(today, day),
        merchant,
        amount,
        amountBase: amount,
        currency: "EUR",
        originalAmount: null,
        originalCurrency: null,
        ...original,
        reference: "",
        knownId: null,
      })),
    );
    await storeStatement(context, { layout: "ofx", mapping: {} }, lines);
  });

  await act(demo, personNamed(demo, "Giulia Rossi"), localTime(addDays(today, -1), "08:50"), async (context) => {
    const { id } = await context.db
      .selectFrom("cardCharges")
      .select("id")
      .where("merchant", "=", PRIVATE_MERCHANT)
      .executeTakeFirstOrThrow();
    await markChargePrivate(context, id);
  });
}
