import "./bulk/fields.ts";
import "./invitation-fields.ts";
import "./own-fields.ts";
import "./personal-data/fields.ts";
import "./second-factor/fields.ts";
import "./terms-fields.ts";
import { parseInput } from "@hr/rules/input/parse-input";
import { personInput } from "@hr/rules/people/inputs";
import { MAIL_STATUSES } from "@hr/rules/people/mail-status";
import { roleChoice } from "@hr/rules/people/role-choice";
import { loadAccess } from "../../context/permissions.ts";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { LanguageType, RoleType } from "../../graphql/common-types.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { RowCountType, tableType } from "../../graphql/tables.ts";
import { cancelEmailChange } from "./change-email.ts";
import { changeRole } from "./change-role.ts";
import { deactivatePerson } from "./deactivate-person.ts";
import { PEOPLE_TABLE_ARGUMENTS } from "./filter-fields.ts";
import { listDepartments } from "./particulars.ts";
import { listDirectory, listPeople, loadPerson, PERSON_STATUSES } from "./queries.ts";
import { reactivatePerson } from "./reactivate-person.ts";
import { removeLatestEmployment } from "./remove-latest-employment.ts";
import { savePerson } from "./save-person.ts";

const ColleagueType = builder.simpleObject("Colleague", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const PersonStatusType = builder.enumType("PersonStatus", { values: PERSON_STATUSES });

const MailStatusType = builder.enumType("MailStatus", { values: MAIL_STATUSES });

const EmploymentType = builder.simpleObject("Employment", {
  fields: (t) => ({ hireDate: t.field({ type: "Date" }), leavingDate: t.field({ type: "Date", nullable: true }) }),
});

const PersonType = builder.simpleObject("Person", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string({ description: "What colleagues see. The person may choose it." }),
    legalName: t.string({ description: "What payroll gets." }),
    givenName: t.string({ nullable: true, description: "Null if the legal name was entered as one text." }),
    surname: t.string({ nullable: true }),
    codiceFiscale: t.string({ nullable: true }),
    department: t.string({ nullable: true }),
    email: t.string({ description: "Empty for someone who has no address." }),
    pendingEmail: t.string({ nullable: true, description: "A new address that no code has proved yet." }),
    role: t.field({ type: RoleType }),
    employed: t.boolean({ description: "False for someone from outside the company, such as a consultant." }),
    managedSiteIds: t.field({ type: ["Id"] }),
    managedSites: t.string({ nullable: true, description: "Their names, as one text." }),
    language: t.field({ type: LanguageType }),
    status: t.field({ type: PersonStatusType }),
    mailStatus: t.field({
      type: MailStatusType,
      nullable: true,
      description: "Of an invitation that has not been sent, or of an address that the mail server has refused.",
    }),
    managerId: t.field({ type: "Id", nullable: true }),
    managerName: t.string({ nullable: true }),
    profileId: t.field({ type: "Id", nullable: true }),
    profileName: t.string({ nullable: true }),
    payrollNumber: t.string({ nullable: true }),
    badgeNumber: t.string({ nullable: true }),
    employments: t.field({ type: [EmploymentType], description: "In order of date." }),
    hireDate: t.field({ type: "Date", description: "Of the latest employment, or with none the day they were added." }),
    leavingDate: t.field({ type: "Date", nullable: true }),
    siteName: t.string({ nullable: true }),
    scheduleName: t.string({ nullable: true }),
    contractName: t.string({ nullable: true }),
    teamSize: t.int(),
    successorId: t.field({ type: "Id", nullable: true, description: "Who takes over after their last day." }),
    successorName: t.string({ nullable: true }),
    isFallbackApprover: t.boolean(),
    erasedAt: t.field({ type: "Instant", nullable: true, description: "`people` leaves out those who are erased." }),
  }),
});

const PersonInput = builder.inputType("PersonInput", {
  description:
    "If left out, givenName, surname, codiceFiscale, badgeNumber, department and successorId stay as they are.",
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string({ description: "Without givenName and surname, a new name is the legal name too." }),
    givenName: t.string({ required: false }),
    surname: t.string({ required: false }),
    codiceFiscale: t.string({ required: false }),
    department: t.string({ required: false }),
    email: t.string({
      description: "Empty for none. For someone who has signed in, a new one counts once a code has proved it.",
    }),
    language: t.field({ type: LanguageType }),
    managerId: t.field({ type: "Id", required: false }),
    profileId: t.field({ type: "Id", required: false }),
    payrollNumber: t.string({ required: false }),
    badgeNumber: t.string({ required: false }),
    hireDate: t.field({ type: "Date" }),
    leavingDate: t.field({ type: "Date", required: false }),
    successorId: t.field({ type: "Id", required: false, description: "Who takes over after the leaving date." }),
    moveWaitingRequests: t.boolean({ required: false, description: "To a new manager. By default true." }),
  }),
});

const HANDOVER = builder.args((t) => ({
  id: t.field({ type: "Id" }),
  successorId: t.field({
    type: "Id",
    required: false,
    description:
      "Takes over the team and waiting approvals of someone who can no longer approve. With nobody, HR does.",
  }),
}));

builder.queryFields((t) => ({
  directory: t.field({
    type: pageType(ColleagueType),
    args: {
      search: t.arg.string({ defaultValue: "" }),
      roles: t.arg({ type: [RoleType], required: false, description: "By default, whoever is employed." }),
      inSight: t.arg.boolean({ defaultValue: false }),
      page: t.arg(PAGE_ARGUMENT),
    },
    resolve: (_, args, request) => asMember(request, (context) => listDirectory(context, args)),
  }),
  people: t.field({
    type: tableType(PersonType, RowCountType),
    args: {
      search: t.arg.string({ defaultValue: "" }),
      statuses: t.arg({ type: [PersonStatusType], defaultValue: [...PERSON_STATUSES] }),
      mailFailed: t.arg.boolean({ defaultValue: false, description: "Keeps those whose mail was given up." }),
      ...PEOPLE_TABLE_ARGUMENTS,
    },
    resolve: (_, args, request) => asMember(request, (context) => listPeople(context, args)),
  }),
  departments: t.stringList({ resolve: (_, _args, request) => asMember(request, listDepartments) }),
  permissionsOver: t.stringList({
    description: "What the caller may do with one person's records.",
    args: { memberId: t.arg({ type: "Id" }) },
    resolve: async (_, { memberId }, request) =>
      (await asMember(request, (context) => loadAccess(context, memberId))).permissions,
  }),
  person: t.field({
    type: PersonType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadPerson(context, id)),
  }),
}));

builder.mutationFields((t) => ({
  savePerson: t.boolean({
    args: { input: t.arg({ type: PersonInput }) },
    async resolve(_, { input }, request) {
      await asMember(request, (context) => savePerson(context, parseInput(personInput, input)));
      return true;
    },
  }),
  cancelEmailChange: t.boolean({
    args: { id: t.arg({ type: "Id" }) },
    async resolve(_, { id }, request) {
      await asMember(request, (context) => cancelEmailChange(context, id));
      return true;
    },
  }),
  changeRole: t.boolean({
    args: {
      ...HANDOVER,
      role: t.arg({ type: RoleType }),
      employed: t.arg.boolean({ required: false, description: "For Finance. By default it stays as it is." }),
      managedSiteIds: t.arg({ type: ["Id"], required: false, description: "For site HR." }),
    },
    async resolve(_, args, request) {
      await asMember(request, (context) => changeRole(context, { ...args, ...parseInput(roleChoice, args) }));
      return true;
    },
  }),
  deactivatePerson: t.boolean({
    args: {
      ...HANDOVER,
      leavingDate: t.arg({ type: "Date", required: false }),
      neverStarted: t.arg.boolean({ defaultValue: false, description: "Leaves them out of attendance and payroll." }),
    },
    async resolve(_, args, request) {
      await asMember(request, (context) => deactivatePerson(context, args));
      return true;
    },
  }),
  reactivatePerson: t.boolean({
    args: {
      id: t.arg({ type: "Id" }),
      hireDate: t.arg({
        type: "Date",
        required: false,
        description: "The first day of a new employment. By default today, if the last one is over.",
      }),
      sameEmployment: t.arg.boolean({ defaultValue: false, description: "Their last employment goes on instead." }),
    },
    async resolve(_, args, request) {
      await asMember(request, (context) => reactivatePerson(context, args));
      return true;
    },
  }),
  removeLatestEmployment: t.boolean({
    description: "Takes back the latest of several employments. It is refused unless that one has these dates.",
    args: {
      id: t.arg({ type: "Id" }),
      hireDate: t.arg({ type: "Date" }),
      leavingDate: t.arg({ type: "Date", required: false }),
      neverLeft: t.arg.boolean({ defaultValue: false, description: "The one before it goes on in its place." }),
    },
    async resolve(_, { leavingDate = null, ...args }, request) {
      await asMember(request, (context) => removeLatestEmployment(context, { ...args, leavingDate }));
      return true;
    },
  }),
}));
