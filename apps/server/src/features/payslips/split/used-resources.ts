import { decodePDFRawStream, PDFDict, PDFName, PDFRawStream, type PDFObject } from "@cantoo/pdf-lib";

/** By drawing operator, the kind of resource that it names. */
const KINDS = new Map(
  Object.entries({
    Tf: "Font",
    Do: "XObject",
    gs: "ExtGState",
    sh: "Shading",
    scn: "Pattern",
    SCN: "Pattern",
    BDC: "Properties",
    DP: "Properties",
  }),
);

/** A name, a font's size, and the operator: `/F1 12 Tf` or `/Logo Do`. */
const USE = /\/([^\s/[\]()<>{}%]+)\s+(?:[-+.\d]+\s+)?([A-Za-z]+)/g;

/** These hold nobody's data, and some apply without being named. */
const COLOUR_SPACES = PDFName.of("ColorSpace");

/** The streams that an object draws with: its own, or those of a font whose letters are drawings. */
export function drawingsOf(object: PDFObject | undefined): PDFRawStream[] {
  if (object instanceof PDFRawStream) return [object];
  if (!(object instanceof PDFDict)) return [];
  const letters = object.lookupMaybe(PDFName.of("CharProcs"), PDFDict);
  return letters ? letters.keys().flatMap((name) => drawingsOf(letters.lookup(name))) : [];
}

/**
 * Only the resources that these drawings use. Many programs give all pages one list of resources, which then holds
 * the pictures and forms of everyone's pages.
 */
export function usedResources(resources: PDFDict, drawings: PDFRawStream[]): PDFDict {
  const { context } = resources;
  const used = context.obj({ ColorSpace: resources.get(COLOUR_SPACES) });

  function keepUsedBy(streams: PDFRawStream[]): void {
    for (const { kind, name } of usesIn(streams)) {
      const resource = resources.lookupMaybe(kind, PDFDict)?.get(name);
      const kept = used.lookupMaybe(kind, PDFDict) ?? context.obj({});
      if (!resource || kept.has(name)) continue;
      kept.set(name, resource);
      used.set(kind, kept);

      const object = context.lookup(resource);
      if (borrowsResources(object)) keepUsedBy(drawingsOf(object));
    }
  }

  keepUsedBy(drawings);
  return used;
}

/** A form or a font with no resources of its own uses those of whatever draws it. */
function borrowsResources(object: PDFObject | undefined): boolean {
  if (object instanceof PDFDict) return !object.has(PDFName.Resources);
  if (!(object instanceof PDFRawStream)) return false;
  return object.dict.lookup(PDFName.of("Subtype")) === PDFName.of("Form") && !object.dict.has(PDFName.Resources);
}

function usesIn(streams: PDFRawStream[]): { kind: PDFName; name: PDFName }[] {
  const drawing = streams.map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString("latin1"));
  return [...drawing.join("\n").matchAll(USE)].flatMap(([, name = "", operator = ""]) => {
    const kind = KINDS.get(operator);
    // `PDFName.of` reads an escaped character only in capitals.
    const escaped = name.replace(/#[\da-f]{2}/gi, (character) => character.toUpperCase());
    return kind ? { kind: PDFName.of(kind), name: PDFName.of(escaped) } : [];
  });
}
