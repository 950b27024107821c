import { parseInput } from "@hr/rules/input/parse-input";
import type { ObjectRef } from "@pothos/core";
import type { SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { builder, type SchemaTypes } from "./builder.ts";

export const MAX_PAGE_SIZE = 200;

const pageRequest = z.object({ offset: z.int().min(0), limit: z.int().min(1).max(MAX_PAGE_SIZE) });
export type PageRequest = z.output<typeof pageRequest>;

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

const PageInput = builder.inputType("PageInput", {
  fields: (t) => ({ offset: t.int({ defaultValue: 0 }), limit: t.int({ defaultValue: 50 }) }),
});

/** For `page: t.arg(PAGE_ARGUMENT)`. */
export const PAGE_ARGUMENT = { type: PageInput, defaultValue: { offset: 0, limit: 50 } };

export function pageType<Item>(itemType: ObjectRef<SchemaTypes, Item>): ObjectRef<SchemaTypes, Page<Item>> {
  return builder.objectRef<Page<Item>>(`${itemType.name}Page`).implement({
    fields: (t) => ({
      items: t.field({ type: [itemType], resolve: (page) => page.items }),
      nextOffset: t.int({ nullable: true, resolve: (page) => page.nextOffset }),
    }),
  });
}

/** Runs one page of a query, whose order must end in something unique. */
export async function loadPage<Tables, Table extends keyof Tables, Item>(
  query: SelectQueryBuilder<Tables, Table, Item>,
  page: PageRequest,
): Promise<Page<Item>> {
  const { offset, limit } = parseInput(pageRequest, page);
  const rows: Item[] = await query
    .offset(offset)
    .limit(limit + 1)
    .execute();
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}

/** One page of a list that is worked out in memory. */
export function pageOf<Item>(all: readonly Item[], page: PageRequest): Page<Item> {
  const { offset, limit } = parseInput(pageRequest, page);
  const end = offset + limit;
  return { items: all.slice(offset, end), nextOffset: end < all.length ? end : null };
}
