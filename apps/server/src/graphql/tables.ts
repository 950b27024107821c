import { Refusal } from "@hr/rules/refusals/refusal";
import type { ObjectRef, OutputRef } from "@pothos/core";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { Db } from "../database/database.ts";
import { builder, type SchemaTypes } from "./builder.ts";
import { loadPage, PAGE_ARGUMENT, pageOf, type Page, type PageRequest } from "./paging.ts";

export interface TableOptions {
  sortBy?: string | null;
  descending?: boolean;
  withTotals?: boolean;
}

export interface TableRequest {
  table?: TableOptions | null;
  page: PageRequest;
}

export interface TablePage<Item, Totals> extends Page<Item> {
  totals?: Totals;
}

/** How many rows there are, and the sums of some of their fields. */
export type Sums<Field extends string = never> = Record<"rows" | Field, number>;

/** What each of a table's sort keys means in SQL. */
export type Orders<Key extends string> = Record<Key, RawBuilder<unknown>>;

const TableInput = builder.inputType("TableInput", {
  fields: (t) => ({
    sortBy: t.string({ required: false, description: "A field of the rows. A person's name sorts by surname." }),
    descending: t.boolean({ defaultValue: false }),
    withTotals: t.boolean({ defaultValue: false }),
  }),
});

export const TABLE_ARGUMENTS = builder.args((t) => ({
  table: t.field({ type: TableInput, required: false }),
  page: t.field(PAGE_ARGUMENT),
}));

/** The totals of a table that has nothing to add up. */
export const RowCountType = builder.simpleObject("RowCount", { fields: (t) => ({ rows: t.int() }) });

export const AmountTotalsType = builder.simpleObject("AmountTotals", {
  fields: (t) => ({ rows: t.int(), amount: t.field({ type: "MinorUnits" }) }),
});

export function tableType<Item, Totals>(
  itemType: ObjectRef<SchemaTypes, Item>,
  totalsType: ObjectRef<SchemaTypes, Totals>,
): ObjectRef<SchemaTypes, TablePage<Item, Totals>> {
  // Pothos cannot check a field whose type is a type parameter.
  const anyTotals: OutputRef = totalsType;
  return builder.objectRef<TablePage<Item, Totals>>(`${itemType.name}Page`).implement({
    fields: (t) => ({
      items: t.field({ type: [itemType], resolve: (page) => page.items }),
      nextOffset: t.int({ nullable: true, resolve: (page) => page.nextOffset }),
      totals: t.field({
        type: anyTotals,
        nullable: true,
        description: "Over all pages. The first page has them, if `withTotals` is set.",
        resolve: (page) => page.totals,
      }),
    }),
  });
}

/** The entry for the sort key that was asked for, if any was. */
export function chosenOrder<Order>({ table }: TableRequest, orders: Record<string, Order>): Order | undefined {
  if (!table?.sortBy) return undefined;
  if (!Object.hasOwn(orders, table.sortBy)) throw new Refusal("INVALID_VALUE", { field: "sortBy" });
  return orders[table.sortBy];
}

/** For `$call`, before the query's usual order. Empty cells come last, and `thenBy` settles ties. */
export function sortedBy(request: TableRequest, orders: Orders<string>, thenBy?: RawBuilder<unknown>) {
  const order = chosenOrder(request, orders);
  return <Tables, Table extends keyof Tables, Item>(query: SelectQueryBuilder<Tables, Table, Item>) => {
    if (!order) return query;
    const sorted = query.orderBy(order, (by) => (request.table?.descending ? by.desc() : by.asc()).nullsLast());
    return thenBy ? sorted.orderBy(thenBy) : sorted;
  };
}

export function wantsTotals({ table, page }: TableRequest): boolean {
  return table?.withTotals === true && page.offset === 0;
}

/** One page of a query, with the sums of the fields named. */
export async function loadTable<Tables, Table extends keyof Tables, Item, Field extends keyof Item & string = never>(
  db: Db,
  query: SelectQueryBuilder<Tables, Table, Item>,
  request: TableRequest,
  fields: readonly Field[] = [],
): Promise<TablePage<Item, Sums<NoInfer<Field>>>> {
  const page = await loadPage(query, request.page);
  if (!wantsTotals(request)) return page;

  const sums = fields.map((field) => sql`coalesce(sum(${sql.ref(field)}), 0)::bigint as ${sql.ref(field)}`);
  const { rows } = await sql<Sums<Field>>`
    select ${sql.join([sql`count(*) as rows`, ...sums])} from ${query.clearOrderBy()} as listed
  `.execute(db);
  return { ...page, totals: rows[0] };
}

interface InMemory<Item, Totals> {
  /** What to sort by. Without it, and between equal values, the rows keep their order. */
  sortValueOf: ((item: Item) => string | number) | undefined;
  addUp: (items: Item[]) => Totals;
}

/** One page of a table that is worked out in memory. */
export function tableOf<Item, Totals>(
  all: Item[],
  request: TableRequest,
  { sortValueOf, addUp }: InMemory<Item, Totals>,
): TablePage<Item, Totals> {
  const direction = request.table?.descending ? -1 : 1;
  const sorted = sortValueOf ? all.toSorted((a, b) => direction * compare(sortValueOf(a), sortValueOf(b))) : all;
  return { ...pageOf(sorted, request.page), totals: wantsTotals(request) ? addUp(all) : undefined };
}

function compare(one: string | number, other: string | number): number {
  if (one === other) return 0;
  return one < other ? -1 : 1;
}

/** Loads as many of a query's rows as the table needs. */
export type LoadRows = <Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
) => Promise<Page<Row>>;

/**
 * For rows from the database whose figures are counted afterwards. Only one page is counted, unless the totals or the
 * order need everyone's figures.
 */
export async function countTable<Item, Totals>(
  request: TableRequest,
  { count, ...inMemory }: InMemory<Item, Totals> & { count: (loadRows: LoadRows) => Promise<Page<Item>> },
): Promise<TablePage<Item, Totals>> {
  if (!inMemory.sortValueOf && !wantsTotals(request)) return count((query) => loadPage(query, request.page));
  const everyone = await count(async (query) => ({ items: await query.execute(), nextOffset: null }));
  return tableOf(everyone.items, request, inMemory);
}
