import "./audit/audit-fields.ts";
import "./logo/fields.ts";
import "./named-record-fields.ts";
import "./setup-fields.ts";
import "./sign-in/fields.ts";
import "./site-fields.ts";
import { parseInput } from "@hr/rules/input/parse-input";
import { newOrganisationInput, organisationInput } from "@hr/rules/organisation/inputs";
import { loadRevision } from "../../context/lock-organisation.ts";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { LanguageType } from "../../graphql/common-types.ts";
import { addImportMutation } from "../../imports/fields.ts";
import { deliverToken, sessionOf } from "../accounts/deliver-token.ts";
import { renewSession } from "../accounts/sessions.ts";
import { AreaType, SignedInType } from "../accounts/types.ts";
import { chooseAreas } from "./choose-areas.ts";
import { createOrganisation } from "./create-organisation.ts";
import { customersImport } from "./import-customers.ts";
import { listRegions } from "./regions.ts";
import { saveOrganisation } from "./save-organisation.ts";
import { loadSettings } from "./settings.ts";

const CountryType = builder.simpleObject("Country", {
  fields: (t) => ({ code: t.string(), name: t.string(), timeZones: t.stringList() }),
});

const CurrencyType = builder.simpleObject("Currency", { fields: (t) => ({ code: t.string(), name: t.string() }) });

const RegionsType = builder.simpleObject("Regions", {
  fields: (t) => ({ countries: t.field({ type: [CountryType] }), currencies: t.field({ type: [CurrencyType] }) }),
});

const NewSiteInput = builder.inputType("NewSiteInput", { fields: (t) => ({ name: t.string(), city: t.string() }) });

const TimeRangeInput = builder.inputType("TimeRangeInput", {
  description: "Two times of day, as in 09:00.",
  fields: (t) => ({ start: t.string(), end: t.string() }),
});

const FlagsInput = builder.inputType("FlagsInput", {
  fields: (t) => ({
    areas: t.field({ type: [AreaType] }),
    mealVouchersEnabled: t.boolean(),
    smartWorkingEnabled: t.boolean(),
  }),
});

const NewOrganisationInput = builder.inputType("NewOrganisationInput", {
  fields: (t) => ({
    founderName: t.string(),
    founderHireDate: t.field({ type: "Date", required: false }),
    language: t.field({ type: LanguageType }),
    name: t.string(),
    country: t.string(),
    timeZone: t.string(),
    currency: t.string(),
    clocksPerDay: t.int(),
    sites: t.field({ type: [NewSiteInput] }),
    usualHours: t.field({
      type: [TimeRangeInput],
      required: false,
      description: "From Monday to Friday. Without them, people work a flexible 4 + 4 hours.",
    }),
    flags: t.field({
      type: FlagsInput,
      required: false,
      description: "Without them, all is on but terminals, cards and payslips.",
    }),
  }),
});

const OrganisationInput = builder.inputType("OrganisationInput", {
  fields: (t) => ({
    name: t.string(),
    country: t.string(),
    timeZone: t.string(),
    currency: t.string(),
    clocksPerDay: t.int(),
    mealVouchersEnabled: t.boolean(),
    smartWorkingEnabled: t.boolean(),
  }),
});

const SettingsType = builder.simpleObject("OrganisationSettings", {
  fields: (t) => ({
    name: t.string(),
    country: t.string(),
    timeZone: t.string(),
    currency: t.string(),
    currencyLocked: t.boolean(),
    clocksPerDay: t.int(),
    mealVouchersEnabled: t.boolean(),
    smartWorkingEnabled: t.boolean(),
  }),
});

builder.queryField("organisationSettings", (t) =>
  t.field({ type: SettingsType, resolve: (_, _args, request) => asMember(request, loadSettings) }),
);

builder.queryField("revision", (t) =>
  t.int({
    description: "For the header `X-Revision`, which keeps a save from overwriting a newer one.",
    resolve: (_, _args, request) => asMember(request, ({ db }) => loadRevision(db)),
  }),
);

builder.mutationField("chooseAreas", (t) =>
  t.boolean({
    description: "An area stays off unless the one that it needs is chosen too.",
    args: { areas: t.arg({ type: [AreaType] }) },
    resolve: (_, { areas }, request) => asMember(request, (context) => chooseAreas(context, areas)),
  }),
);

builder.queryField("regions", (t) =>
  t.field({
    type: RegionsType,
    args: { language: t.arg({ type: LanguageType }) },
    async resolve(_, { language }, request) {
      await sessionOf(request);
      return listRegions(language);
    },
  }),
);

builder.mutationField("saveOrganisation", (t) =>
  t.boolean({
    args: { input: t.arg({ type: OrganisationInput }) },
    async resolve(_, { input }, request) {
      await asMember(request, (context) => saveOrganisation(context, parseInput(organisationInput, input)));
      return true;
    },
  }),
);

builder.mutationField("createOrganisation", (t) =>
  t.field({
    type: SignedInType,
    args: { input: t.arg({ type: NewOrganisationInput }) },
    async resolve(_, { input }, request) {
      const session = await sessionOf(request);
      const { memberId } = await createOrganisation(request.runtime, session, parseInput(newOrganisationInput, input));
      return deliverToken(request, await renewSession(request.runtime, session, memberId));
    },
  }),
);

addImportMutation("importCustomers", customersImport);
