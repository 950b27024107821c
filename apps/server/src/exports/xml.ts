import XmlBuilder from "fast-xml-builder";

const DECLARATION = { "?xml": { "@version": "1.0", "@encoding": "UTF-8" } };
const NOT_ALLOWED_IN_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XmlBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: "@",
  textNodeName: "#",
  suppressBooleanAttributes: false,
});

/** A key is an element, `@key` an attribute, and `#` the text beside attributes. A list repeats its element. */
export function writeXml(root: object): Uint8Array {
  const xml = builder.build({ ...DECLARATION, ...root });
  return Buffer.from(fitForXml(xml).trimEnd());
}

/** Leaves out the characters that XML cannot hold. */
export function fitForXml(text: string): string {
  return text.replace(NOT_ALLOWED_IN_XML, "");
}
