import { CLIENTS } from "@hr/rules/accounts/inputs";
import { SIGN_IN_REQUIREMENTS } from "@hr/rules/accounts/sign-in-requirements";
import { AREAS } from "@hr/rules/organisation/areas";
import { builder } from "../../graphql/builder.ts";
import { LanguageType, RoleType } from "../../graphql/common-types.ts";

export const ClientType = builder.enumType("Client", { values: CLIENTS });

export const DeviceInput = builder.inputType("DeviceInput", {
  fields: (t) => ({ client: t.field({ type: ClientType }), name: t.string() }),
});

const OffsetChangeType = builder.simpleObject("OffsetChange", {
  fields: (t) => ({ at: t.field({ type: "Instant" }), offsetMinutes: t.int() }),
});

export const ZoneType = builder.simpleObject("Zone", {
  description: "The UTC offset of the member's site, now and after its next change.",
  fields: (t) => ({ offsetMinutes: t.int(), nextChange: t.field({ type: OffsetChangeType, nullable: true }) }),
});

const MemberType = builder.simpleObject("Member", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    role: t.field({ type: RoleType }),
    employed: t.boolean(),
    managedSiteIds: t.field({ type: ["Id"] }),
    language: t.field({ type: LanguageType }),
  }),
});

const OrganisationType = builder.simpleObject("Organisation", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    country: t.string(),
    timeZone: t.string(),
    currency: t.string(),
    clocksPerDay: t.int(),
  }),
});

export const AreaType = builder.enumType("Area", { values: AREAS });

const FlagsType = builder.simpleObject("Flags", {
  fields: (t) => ({
    areas: t.field({ type: [AreaType] }),
    mealVouchersEnabled: t.boolean(),
    smartWorkingEnabled: t.boolean(),
    keepsTimesheet: t.boolean({ description: "By the member's terms of today." }),
    worksShifts: t.boolean({ description: "The organisation has more than one active shift." }),
    hasOwnShifts: t.boolean({ description: "It works shifts, and the member has a schedule or a day in the roster." }),
    deliversPayslips: t.boolean({ description: "Payslips are in use, and the member may upload them." }),
    getsDocuments: t.boolean({ description: "The member has personal documents, or can expect some." }),
    seesRevenue: t.boolean({ description: "The organisation has billing rates, and the member may see them." }),
    leadsProjects: t.boolean({ description: "The member leads an active project." }),
  }),
});

const WorkplaceType = builder.simpleObject("Workplace", {
  fields: (t) => ({
    member: t.field({ type: MemberType }),
    organisation: t.field({ type: OrganisationType }),
    flags: t.field({ type: FlagsType }),
    zone: t.field({ type: ZoneType }),
    hasLeft: t.boolean({ description: "Their last day is over. This session can only deliver queued writes." }),
    logoId: t.field({ type: "Id", nullable: true, description: "Changes with the picture that `logo` gives." }),
  }),
});

const MembershipType = builder.simpleObject("Membership", {
  fields: (t) => ({
    memberId: t.field({ type: "Id" }),
    organisationName: t.string(),
    role: t.field({ type: RoleType }),
  }),
});

const FormerMembershipType = builder.simpleObject("FormerMembership", {
  description: "An organisation that the account has left, and in which it has personal documents.",
  fields: (t) => ({ memberId: t.field({ type: "Id" }), organisationName: t.string() }),
});

const AddressChangeType = builder.simpleObject("AddressChange", {
  description: "A member who was given this account's address, and who moves to it with `confirmAddressChange`.",
  fields: (t) => ({ memberId: t.field({ type: "Id" }), organisationName: t.string() }),
});

export const SignInRequirementType = builder.enumType("SignInRequirement", { values: SIGN_IN_REQUIREMENTS });

const UnmetRequirementType = builder.simpleObject("UnmetRequirement", {
  description: "An organisation refuses a session that lacks what it requires, with `SESSION_LAPSED`.",
  fields: (t) => ({ kind: t.field({ type: SignInRequirementType }), organisationName: t.string({ nullable: true }) }),
});

export const ViewerType = builder.simpleObject("Viewer", {
  fields: (t) => ({
    email: t.string(),
    hasPassword: t.boolean(),
    needsCurrentPassword: t.boolean(),
    mayCreateOrganisation: t.boolean(),
    expiresAt: t.field({ type: "Instant" }),
    memberships: t.field({ type: [MembershipType] }),
    formerMemberships: t.field({ type: [FormerMembershipType] }),
    addressChanges: t.field({ type: [AddressChangeType] }),
    bySingleSignOn: t.boolean({ description: "Such a session is not renewed, so that the provider is asked again." }),
    unmetRequirement: t.field({ type: UnmetRequirementType, nullable: true }),
    workplace: t.field({ type: WorkplaceType, nullable: true }),
  }),
});

export const SignedInType = builder.simpleObject("SignedIn", {
  fields: (t) => ({
    token: t.string({ nullable: true, description: "Null for the web client, which gets an HttpOnly cookie." }),
    viewer: t.field({ type: ViewerType }),
  }),
});
