import { initGraphQLTada } from "gql.tada";
import type { introspection } from "./schema.generated.d.ts";

export const graphql = initGraphQLTada<{
  introspection: introspection;
  disableMasking: true;
  scalars: { Id: string; Date: string; Month: string; Instant: string; MinorUnits: number };
}>();
