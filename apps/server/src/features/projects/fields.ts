import { parseInput } from "@hr/rules/input/parse-input";
import { projectInput } from "@hr/rules/projects/project";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { RowCountType, TABLE_ARGUMENTS, tableType } from "../../graphql/tables.ts";
import { addImportMutation } from "../../imports/fields.ts";
import { LIST_FILTER } from "../organisation/list-filter.ts";
import { projectsImport } from "./import-projects.ts";
import { listProjects, loadProject } from "./project-queries.ts";
import { saveProject } from "./save-project.ts";

const BUDGET_READERS = "Null also for anyone but HR, Finance and the project's lead.";

const MemberType = builder.simpleObject("ProjectMember", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string() }),
});

const TaskType = builder.simpleObject("ProjectTask", {
  fields: (t) => ({ id: t.field({ type: "Id" }), name: t.string(), active: t.boolean() }),
});

const ProjectType = builder.simpleObject("Project", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    code: t.string(),
    name: t.string(),
    active: t.boolean(),
    customerId: t.field({ type: "Id", nullable: true }),
    customerName: t.string({ nullable: true }),
    leadId: t.field({ type: "Id", nullable: true }),
    leadName: t.string({ nullable: true }),
    members: t.field({ type: [MemberType], description: "With none, everyone may book hours to the project." }),
    tasks: t.field({ type: [TaskType] }),
    bookable: t.boolean({ description: "Whether the caller may book new hours to it." }),
    budgetMinutes: t.int({ nullable: true, description: BUDGET_READERS }),
    budgetAmount: t.field({ type: "MinorUnits", nullable: true, description: BUDGET_READERS }),
  }),
});

const TaskInput = builder.inputType("ProjectTaskInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false, description: "Without one, a task is known by its name." }),
    name: t.string(),
  }),
});

const ProjectInput = builder.inputType("ProjectInput", {
  description: "The lead, the members, the tasks and the budget stay as they are when they are left out.",
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    code: t.string(),
    name: t.string(),
    customerId: t.field({ type: "Id", required: false }),
    active: t.boolean({ defaultValue: true }),
    leadId: t.field({ type: "Id", required: false }),
    memberIds: t.field({ type: ["Id"], required: false }),
    tasks: t.field({
      type: [TaskInput],
      required: false,
      description: "All that are in use. Any other is archived, or deleted if it was never used.",
    }),
    budgetMinutes: t.int({ required: false }),
    budgetAmount: t.field({ type: "MinorUnits", required: false }),
  }),
});

builder.queryFields((t) => ({
  projects: t.field({
    type: tableType(ProjectType, RowCountType),
    args: { ...LIST_FILTER, ...TABLE_ARGUMENTS, bookableFirst: t.arg.boolean({ defaultValue: false }) },
    resolve: (_, args, request) => asMember(request, (context) => listProjects(context, args)),
  }),
  project: t.field({
    type: ProjectType,
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => loadProject(context, id)),
  }),
}));

builder.mutationField("saveProject", (t) =>
  t.field({
    type: "Id",
    args: { input: t.arg({ type: ProjectInput }) },
    resolve: (_, { input }, request) =>
      asMember(request, (context) => saveProject(context, parseInput(projectInput, input))),
  }),
);

addImportMutation("importProjects", projectsImport);
