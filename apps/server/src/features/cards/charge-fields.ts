import { CHARGE_STATES } from "@hr/rules/cards/charge";
import { parseInput } from "@hr/rules/input/parse-input";
import { correctionReason } from "@hr/rules/money/correction";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { ExpenseType } from "../expenses/types.ts";
import { listChargesOfStatement, listChargesToCheck, listOwnCharges, loadCharge } from "./charge-queries.ts";
import { confirmMatch } from "./confirm-match.ts";
import { dismissOffer, undoMatch } from "./keep-apart.ts";
import { markChargePrivate, reopenCharge, setChargeAside } from "./resolve-charge.ts";

const ChargeStateType = builder.enumType("ChargeState", { values: CHARGE_STATES });

const ChargeOutlineType = builder.simpleInterface("ChargeOutline", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    memberId: t.field({ type: "Id" }),
    holderName: t.string(),
    lastFour: t.string(),
    date: t.field({ type: "Date" }),
    merchant: t.string(),
    amount: t.field({ type: "MinorUnits", description: "As billed. A refund is negative." }),
    currency: t.string(),
    originalAmount: t.field({ type: "MinorUnits", nullable: true }),
    originalCurrency: t.string({ nullable: true }),
    amountBase: t.field({ type: "MinorUnits" }),
    state: t.field({ type: ChargeStateType }),
  }),
});

const ChargePageType = pageType(
  builder.simpleObject("ChargeSummary", { interfaces: [ChargeOutlineType], fields: () => ({}) }),
);

const ChargeType = builder.simpleObject("CardCharge", {
  interfaces: [ChargeOutlineType],
  fields: (t) => ({
    reason: t.string({ description: "Why it was set aside." }),
    isOpen: t.boolean({ description: "It has no expense, or only a draft that nobody has touched." }),
    isSettled: t.boolean({ description: "A payment run or a repayment has counted on its being private." }),
    expense: t.field({ type: ExpenseType, nullable: true }),
    offers: t.field({ type: [ExpenseType], description: "The expenses that may be this payment." }),
  }),
});

builder.queryFields((t) => ({
  myCharges: t.field({
    type: ChargePageType,
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listOwnCharges(context, page)),
  }),

  chargesToCheck: t.field({
    type: ChargePageType,
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listChargesToCheck(context, page)),
  }),

  chargesOfStatement: t.field({
    type: ChargePageType,
    args: { id: t.arg({ type: "Id" }), search: t.arg.string({ defaultValue: "" }), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, args, request) => asMember(request, (context) => listChargesOfStatement(context, args)),
  }),

  cardCharge: t.field({
    type: ChargeType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadCharge(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  confirmMatch: t.field({
    type: "Id",
    args: { chargeId: t.arg({ type: "Id" }), expenseId: t.arg({ type: "Id" }) },
    resolve: (_, { chargeId, expenseId }, request) =>
      asMember(request, (context) => confirmMatch(context, chargeId, expenseId)),
  }),

  dismissOffer: t.field({
    type: "Id",
    args: { chargeId: t.arg({ type: "Id" }), expenseId: t.arg({ type: "Id" }) },
    resolve: (_, { chargeId, expenseId }, request) =>
      asMember(request, (context) => dismissOffer(context, chargeId, expenseId)),
  }),

  undoMatch: t.field({
    type: "Id",
    args: { chargeId: t.arg({ type: "Id" }) },
    resolve: (_, { chargeId }, request) => asMember(request, (context) => undoMatch(context, chargeId)),
  }),

  markChargePrivate: t.field({
    type: "Id",
    args: { chargeId: t.arg({ type: "Id" }) },
    resolve: (_, { chargeId }, request) => asMember(request, (context) => markChargePrivate(context, chargeId)),
  }),

  setChargeAside: t.field({
    type: "Id",
    args: { chargeId: t.arg({ type: "Id" }), reason: t.arg.string() },
    resolve: (_, { chargeId, ...input }, request) =>
      asMember(request, (context) => setChargeAside(context, chargeId, parseInput(correctionReason, input).reason)),
  }),

  reopenCharge: t.field({
    type: "Id",
    description: "Takes back `markChargePrivate` or `setChargeAside`.",
    args: { chargeId: t.arg({ type: "Id" }) },
    resolve: (_, { chargeId }, request) => asMember(request, (context) => reopenCharge(context, chargeId)),
  }),
}));
