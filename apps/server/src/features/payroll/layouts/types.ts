import { PADDINGS } from "@hr/rules/payroll/fixed-width";
import {
  DATE_FORMATS,
  HOURS_FORMATS,
  LAYOUT_ENCODINGS,
  LAYOUT_EXTENSIONS,
  LAYOUT_FIELDS,
  LAYOUT_KINDS,
  LAYOUT_ROWS,
  SEPARATORS,
} from "@hr/rules/payroll/layout";
import { builder } from "../../../graphql/builder.ts";

const FieldType = builder.enumType("LayoutField", { values: LAYOUT_FIELDS });
const PaddingType = builder.enumType("LayoutPadding", { values: PADDINGS });
const RowsType = builder.enumType("LayoutRows", { values: LAYOUT_ROWS });
const KindType = builder.enumType("LayoutKind", { values: LAYOUT_KINDS });
const SeparatorType = builder.enumType("LayoutSeparator", { values: SEPARATORS });
const EncodingType = builder.enumType("LayoutEncoding", { values: LAYOUT_ENCODINGS });
const ExtensionType = builder.enumType("LayoutExtension", { values: LAYOUT_EXTENSIONS });
const DateFormatType = builder.enumType("LayoutDateFormat", { values: DATE_FORMATS });
const HoursFormatType = builder.enumType("LayoutHoursFormat", { values: HOURS_FORMATS });

const ColumnType = builder.simpleObject("LayoutColumn", {
  fields: (t) => ({
    field: t.field({ type: FieldType }),
    text: t.string(),
    width: t.int(),
    padding: t.field({ type: PaddingType }),
  }),
});

const ColumnInput = builder.inputType("LayoutColumnInput", {
  fields: (t) => ({
    field: t.field({ type: FieldType }),
    text: t.string({ defaultValue: "", description: "What the field `text` writes." }),
    width: t.int({ defaultValue: 10 }),
    padding: t.field({ type: PaddingType, defaultValue: "spacesAfter" }),
  }),
});

export const LayoutType = builder.simpleObject("PayrollLayout", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    name: t.string(),
    rows: t.field({ type: RowsType }),
    kind: t.field({ type: KindType }),
    separator: t.field({ type: SeparatorType }),
    hasHeadings: t.boolean(),
    encoding: t.field({ type: EncodingType }),
    extension: t.field({ type: ExtensionType }),
    dateFormat: t.field({ type: DateFormatType }),
    hoursFormat: t.field({ type: HoursFormatType }),
    columns: t.field({ type: [ColumnType] }),
  }),
});

export const LayoutInput = builder.inputType("PayrollLayoutInput", {
  fields: (t) => ({
    name: t.string(),
    rows: t.field({ type: RowsType, defaultValue: "daily" }),
    kind: t.field({ type: KindType, defaultValue: "delimited" }),
    separator: t.field({ type: SeparatorType, defaultValue: "semicolon" }),
    hasHeadings: t.boolean({ defaultValue: false }),
    encoding: t.field({ type: EncodingType, defaultValue: "utf8" }),
    extension: t.field({ type: ExtensionType, defaultValue: "txt" }),
    dateFormat: t.field({ type: DateFormatType, defaultValue: "slashes" }),
    hoursFormat: t.field({ type: HoursFormatType, defaultValue: "decimalComma" }),
    columns: t.field({ type: [ColumnInput] }),
  }),
});
