// pdf-lib's own `copyPages` takes along all that a page refers to: shared resources, and through links and form fields
// whole other pages. This copy starts from an empty page, and adds only what is needed to draw it.
import {
  PDFArray,
  PDFCatalog,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from "@cantoo/pdf-lib";
import { drawingsOf, usedResources } from "./used-resources.ts";

const PAGE_KEYS = ["Contents", "MediaBox", "CropBox", "Rotate", "UserUnit", "Group"].map((key) => PDFName.of(key));

/** Notes and attached files, which a picture, a font or a form can carry without showing them. */
const UNSEEN_KEYS = ["Metadata", "PieceInfo", "AF", "Alternates", "OPI", "Ref"].map((key) => PDFName.of(key));

/** An annotation's flags "Hidden" and "NoView". */
const NOT_SHOWN = 0b100010;

interface Copying {
  source: PDFContext;
  target: PDFContext;
  copies: Map<PDFRef, PDFRef>;
}

/** A PDF of these pages, counted from 1. The same pages always give the same bytes. */
export async function copyPages(source: PDFDocument, pages: number[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const copying: Copying = { source: source.context, target: pdf.context, copies: new Map() };
  for (const page of pages) copyPage(copying, source.getPage(page - 1).node, pdf.addPage().node);
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

function copyPage(copying: Copying, from: PDFPageLeaf, to: PDFPageLeaf): void {
  for (const key of PAGE_KEYS) {
    const value = from.getInheritableAttribute(key);
    if (value) to.set(key, copy(copying, value));
  }

  const resources = from.Resources();
  const drawings = itemsOf(copying.source, from.Contents()).flatMap(drawingsOf);
  if (resources) to.set(PDFName.Resources, copy(copying, usedResources(resources, drawings)));

  for (const stamp of itemsOf(copying.source, from.Annots()).flatMap(asStamp)) {
    to.addAnnot(copying.target.register(copy(copying, stamp)));
  }
}

function itemsOf(context: PDFContext, oneOrMany: PDFObject | undefined): (PDFObject | undefined)[] {
  return oneOrMany instanceof PDFArray ? oneOrMany.asArray().map((item) => context.lookup(item)) : [oneOrMany];
}

/** What a form field, a signature or a note shows on the page, without what lies behind it. */
function asStamp(annotation: PDFObject | undefined): PDFDict[] {
  if (!(annotation instanceof PDFDict)) return [];
  const flags = annotation.lookupMaybe(PDFName.of("F"), PDFNumber)?.asNumber() ?? 0;
  const look = lookOf(annotation);
  if (!look || flags & NOT_SHOWN) return [];

  const place = annotation.get(PDFName.of("Rect"));
  return [annotation.context.obj({ Type: "Annot", Subtype: "Stamp", F: flags, Rect: place, AP: { N: look } })];
}

/** A tick box has a look for each of its states. */
function lookOf(annotation: PDFDict): PDFObject | undefined {
  const normal = annotation.lookupMaybe(PDFName.of("AP"), PDFDict)?.get(PDFName.of("N"));
  const byState = annotation.context.lookup(normal);
  if (!(byState instanceof PDFDict)) return normal;
  const state = annotation.lookupMaybe(PDFName.of("AS"), PDFName);
  return state && byState.get(state);
}

function copy(copying: Copying, object: PDFObject): PDFObject {
  if (object instanceof PDFPageLeaf || object instanceof PDFPageTree || object instanceof PDFCatalog) return PDFNull;
  if (object instanceof PDFRef) return copyReferred(copying, object);
  if (object instanceof PDFArray) return copying.target.obj(object.asArray().map((item) => copy(copying, item)));
  if (object instanceof PDFDict) return copyEntries(copying, object, object);
  if (object instanceof PDFRawStream)
    return PDFRawStream.of(copyEntries(copying, object.dict, object), object.contents);
  return object;
}

function copyReferred(copying: Copying, reference: PDFRef): PDFRef {
  const { source, target, copies } = copying;
  const known = copies.get(reference);
  if (known) return known;

  const copied = target.nextRef();
  copies.set(reference, copied);
  target.assign(copied, copy(copying, source.lookup(reference) ?? PDFNull));
  return copied;
}

function copyEntries(copying: Copying, entries: PDFDict, owner: PDFObject): PDFDict {
  const copied = PDFDict.withContext(copying.target);
  for (const [key, value] of entries.entries()) {
    if (UNSEEN_KEYS.includes(key)) continue;
    const resources = key === PDFName.Resources && entries.lookupMaybe(key, PDFDict);
    copied.set(key, copy(copying, resources ? usedResources(resources, drawingsOf(owner)) : value));
  }
  return copied;
}
