import {
  GraphQLError,
  isExecutableDefinitionNode,
  Kind,
  type DocumentNode,
  type FieldNode,
  type GraphQLSchema,
  type SelectionSetNode,
} from "graphql";
import { MAX_PAGE_SIZE } from "./paging.ts";

const LIMITS = {
  "levels of depth": 16,
  "root fields": 25,
  "fields and fragments": 500,
  aliases: 30,
  // A field of a paged list counts once for each row of the largest page.
  values: 50_000,
};

type Measure = keyof typeof LIMITS;

function check(measure: Measure, amount: number): void {
  if (amount > LIMITS[measure]) throw new GraphQLError(`A request may have at most ${LIMITS[measure]} ${measure}.`);
}

/**
 * Refuses a document that asks for too much, with its fragments written out. It runs before validation, whose time
 * grows with the square of the fields, so it takes any document: a cycle of fragments simply reaches a limit.
 */
export function checkCost(schema: GraphQLSchema, document: DocumentNode): void {
  const fragments = document.definitions.filter((definition) => definition.kind === Kind.FRAGMENT_DEFINITION);
  const queries = schema.getQueryType()?.getFields() ?? {};
  const totals = new Map<Measure, number>();

  function add(measure: Measure, amount = 1): void {
    const total = (totals.get(measure) ?? 0) + amount;
    totals.set(measure, total);
    check(measure, total);
  }

  function walkField(field: FieldNode, depth: number, rows: number): void {
    check("levels of depth", depth);
    add("values", rows);
    if (field.alias) add("aliases");
    if (depth === 1) add("root fields");
    const isPaged = depth === 1 && queries[field.name.value]?.args.some(({ name }) => name === "page");
    walk(field.selectionSet, depth + 1, isPaged ? MAX_PAGE_SIZE : rows);
  }

  function walk(set: SelectionSetNode | undefined, depth: number, rows: number): void {
    for (const selection of set?.selections ?? []) {
      add("fields and fragments");
      if (selection.kind === Kind.FIELD) walkField(selection, depth, rows);
      else if (selection.kind === Kind.INLINE_FRAGMENT) walk(selection.selectionSet, depth, rows);
      else walk(fragments.find(({ name }) => name.value === selection.name.value)?.selectionSet, depth, rows);
    }
  }

  for (const definition of document.definitions.filter(isExecutableDefinitionNode)) {
    totals.clear();
    walk(definition.selectionSet, definition.kind === Kind.OPERATION_DEFINITION ? 1 : 2, 1);
  }
}
