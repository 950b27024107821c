import { parse, print } from "graphql";
import { schema } from "../../src/schema.ts";

function selectionOf(type) {
  if (type.ofType) return selectionOf(type.ofType);
  if (!type.getFields) return "";
  const fields = Object.values(type.getFields()).map((field) => `${field.name} ${selectionOf(field.type)}`);
  return `{ ${fields.join(" ")} }`;
}

/** The same operation, asking for every nested field of its answer. */
export function withEveryField(source: string) {
  const document = parse(source);
  const [{ operation, selectionSet }] = document.definitions;
  const [field] = selectionSet.selections;
  const selection = selectionOf(schema.getRootType(operation).getFields()[field.name.value].type);
  if (selection) field.selectionSet = parse(selection).definitions[0].selectionSet;
  return print(document);
}
