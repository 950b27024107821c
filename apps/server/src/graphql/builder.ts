import type { CalendarDate, CalendarMonth } from "@hr/rules/calendar/dates";
import { dateField, idField, monthField } from "@hr/rules/input/fields";
import type { MinorUnits } from "@hr/rules/money/currency";
import SchemaBuilder from "@pothos/core";
import SimpleObjectsPlugin from "@pothos/plugin-simple-objects";
import { GraphQLError } from "graphql";
import { z } from "zod";
import type { ApiRequest } from "./request.ts";

interface Scalar<Value> {
  Input: Value;
  Output: Value;
}

interface Schema {
  Context: ApiRequest;
  DefaultFieldNullability: false;
  DefaultInputFieldRequiredness: true;
  Scalars: {
    Id: Scalar<string>;
    Date: Scalar<CalendarDate>;
    Month: Scalar<CalendarMonth>;
    Instant: Scalar<Date>;
    MinorUnits: Scalar<MinorUnits>;
  };
}

export type SchemaTypes = PothosSchemaTypes.ExtendDefaultTypes<Schema>;

export const builder = new SchemaBuilder<Schema>({
  plugins: [SimpleObjectsPlugin],
  defaultFieldNullability: false,
  defaultInputFieldRequiredness: true,
});

builder.queryType({});
builder.mutationType({});
builder.subscriptionType({});

function parser<Value>(
  schema: z.ZodType<Value>,
  description: string,
): { description: string; parseValue: (value: unknown) => Value } {
  return {
    description,
    parseValue(value) {
      const result = schema.safeParse(value);
      if (!result.success) throw new GraphQLError(`Expected: ${description}`);
      return result.data;
    },
  };
}

const instant = z.iso
  .datetime({ offset: true })
  .regex(/^(19|20|21)/)
  .transform((text) => new Date(text));

builder.scalarType("Id", { ...parser(idField.toLowerCase(), "A UUID."), serialize: String });
builder.scalarType("Date", { ...parser(dateField, "A calendar date, as in 2027-03-01."), serialize: String });
builder.scalarType("Month", { ...parser(monthField, "A calendar month, as in 2027-03."), serialize: String });
builder.scalarType("Instant", {
  ...parser(instant, "A moment with its offset, as in 2027-03-01T08:30:00Z."),
  serialize: (value) => value.toISOString(),
});
builder.scalarType("MinorUnits", {
  ...parser(z.int(), "A whole number of a currency's smallest unit, such as cents."),
  serialize: Number,
});
