// All that a kiosk itself can call.
import { parseInput } from "@hr/rules/input/parse-input";
import { pairingInput } from "@hr/rules/terminals/kiosk/inputs";
import { builder } from "../../../graphql/builder.ts";
import { WriteInput } from "../../../graphql/common-types.ts";
import { countTry } from "../../accounts/throttle.ts";
import { ZoneType } from "../../accounts/types.ts";
import { PunchKindType } from "../../attendance/types.ts";
import { asKiosk } from "./as-kiosk.ts";
import { pairKiosk } from "./pairing.ts";
import { punchAtKiosk } from "./punch-at-kiosk.ts";
import { syncKiosk } from "./sync-kiosk.ts";

const LastPunchType = builder.simpleObject("KioskLastPunch", {
  fields: (t) => ({ kind: t.field({ type: PunchKindType }), at: t.field({ type: "Instant" }) }),
});

const PersonType = builder.simpleObject("KioskPerson", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    givenName: t.string(),
    badgeHash: t.string({ nullable: true }),
    cardHash: t.string({ nullable: true }),
    numberHash: t.string({ nullable: true }),
    pinHash: t.string({ nullable: true }),
    lastPunch: t.field({ type: LastPunchType, nullable: true }),
  }),
});

const StateType = builder.simpleObject("KioskState", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    siteId: t.field({ type: "Id" }),
    now: t.field({ type: "Instant" }),
    zone: t.field({ type: ZoneType }),
    people: t.field({ type: [PersonType] }),
  }),
});

builder.mutationFields((t) => ({
  pairKiosk: t.string({
    description: "Gives the token of a kiosk, which is good for `syncKiosk` and `punchAtKiosk` only.",
    args: {
      code: t.arg.string(),
      pairingId: t.arg({ type: "Id", description: "A UUID that the device makes, and repeats if it asks again." }),
    },
    async resolve(_, args, { runtime, http }) {
      await countTry(runtime, "signInsPerAddress", http.ip);
      return pairKiosk(runtime, parseInput(pairingInput, args));
    },
  }),
  syncKiosk: t.field({
    type: StateType,
    args: { refusedPunches: t.arg.int({ defaultValue: 0 }) },
    resolve: (_, { refusedPunches }, request) => asKiosk(request, (context) => syncKiosk(context, refusedPunches)),
  }),
  punchAtKiosk: t.field({
    type: "Id",
    args: {
      write: t.arg({ type: WriteInput }),
      kind: t.arg({ type: PunchKindType }),
      at: t.arg({ type: "Instant" }),
      sentAt: t.arg({ type: "Instant" }),
    },
    resolve: (_, punch, request) => asKiosk(request, (context) => punchAtKiosk(context, punch)),
  }),
}));
