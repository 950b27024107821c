import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, type PageRequest } from "../../graphql/paging.ts";

export interface ListFilter {
  search: string;
  includeArchived: boolean;
  page: PageRequest;
}

export const LIST_FILTER = builder.args((t) => ({
  search: t.string({ defaultValue: "" }),
  includeArchived: t.boolean({ defaultValue: false }),
  page: t.field(PAGE_ARGUMENT),
}));
