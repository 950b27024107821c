import "./device-fields.ts";
import { parseInput } from "@hr/rules/input/parse-input";
import { kioskInput, PAIRING_MINUTES } from "@hr/rules/terminals/kiosk/inputs";
import { asMember, taskOf } from "../../../graphql/as-member.ts";
import { builder } from "../../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../../graphql/paging.ts";
import { issuePin, loadCredentials, replaceBadge } from "./credentials.ts";
import { addKiosk, revokeKiosk } from "./pairing.ts";
import { printBadge, printSiteBadges } from "./print-badges.ts";
import { listKiosks } from "./queries.ts";

const KioskType = builder.simpleObject("Kiosk", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    siteName: t.string(),
    syncedAt: t.field({ type: "Instant", nullable: true, description: "Null while it waits to be paired." }),
    refusedPunches: t.int({ description: "How many it holds that the server has refused." }),
  }),
});

const NewKioskType = builder.simpleObject("NewKiosk", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    code: t.string({ description: `For \`pairKiosk\`. It works on one device, for ${PAIRING_MINUTES} minutes.` }),
  }),
});

const CredentialsType = builder.simpleObject("KioskCredentials", {
  fields: (t) => ({
    badgeIssuedAt: t.field({ type: "Instant", nullable: true }),
    pinIssuedAt: t.field({ type: "Instant", nullable: true }),
  }),
});

const PinType = builder.simpleObject("KioskPin", { fields: (t) => ({ number: t.string(), pin: t.string() }) });

const KioskPageType = pageType(KioskType);

builder.queryFields((t) => ({
  kiosks: t.field({
    type: KioskPageType,
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listKiosks(context, page)),
  }),
  kioskCredentials: t.field({
    type: CredentialsType,
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) => asMember(request, (context) => loadCredentials(context, memberId)),
  }),
}));

builder.mutationFields((t) => ({
  addKiosk: t.field({
    type: NewKioskType,
    args: { name: t.arg.string(), siteId: t.arg({ type: "Id" }) },
    resolve: (_, args, request) => asMember(request, (context) => addKiosk(context, parseInput(kioskInput, args))),
  }),
  revokeKiosk: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => revokeKiosk(context, id)),
  }),
  printSiteBadges: t.field({
    type: "Id",
    description: "Starts making a PDF of the badges of all who work at a site. Follow it with `export`.",
    args: { siteId: t.arg({ type: "Id" }) },
    resolve: (_, { siteId }, request) => asMember(request, (context) => printSiteBadges(context, siteId)),
  }),
  printBadge: t.field({
    type: "Id",
    description: "Starts making a PDF of one person's badge. Follow it with `export`.",
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) => asMember(request, (context) => printBadge(context, memberId)),
  }),
  replaceBadge: t.boolean({
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: (_, { memberId }, request) => asMember(request, (context) => replaceBadge(context, memberId)),
  }),
  issuePin: t.field({
    type: PinType,
    description: "Replaces the person's PIN. No query shows it again, and a repeat gives another.",
    args: { memberId: t.arg({ type: "Id" }) },
    // `asMember` would store the answer, with the PIN in it.
    resolve: (_, { memberId }, request) => taskOf(request).inTransaction((context) => issuePin(context, memberId)),
  }),
}));
