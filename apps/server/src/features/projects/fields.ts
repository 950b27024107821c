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

const ProjectType = builder.simpleObject("Project", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    code: t.string(),
    name: t.string(),
    active: t.boolean(),
    customerId: t.field({ type: "Id", nullable: true }),
    customerName: t.string({ nullable: true }),
  }),
});

const ProjectInput = builder.inputType("ProjectInput", {
  fields: (t) => ({
    id: t.field({ type: "Id", required: false }),
    code: t.string(),
    name: t.string(),
    customerId: t.field({ type: "Id", required: false }),
    active: t.boolean({ defaultValue: true }),
  }),
});

builder.queryFields((t) => ({
  projects: t.field({
    type: tableType(ProjectType, RowCountType),
    args: { ...LIST_FILTER, ...TABLE_ARGUMENTS },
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
