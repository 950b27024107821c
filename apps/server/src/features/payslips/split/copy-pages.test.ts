import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from "@cantoo/pdf-lib";
import { expect, test } from "vitest";
import { copyPages } from "./copy-pages.ts";

/** Anna's page and Bruno's. As in FPDF, each is drawn by a form, and pages and forms share one list of resources. */
async function twoPayslips() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const forms = context.obj({});
  const resources = context.register(context.obj({ XObject: forms }));

  function addForm(name: string, drawing: string, entries = { Resources: resources }) {
    const form = context.register(context.flateStream(drawing, { Subtype: "Form", BBox: [0, 0, 9, 9], ...entries }));
    forms.set(PDFName.of(name), form);
    return form;
  }

  const [anna, bruno] = ["ANNA", "BRUNO"].map((name, index) => {
    addForm(`P${index}`, `BT (${name} earns) Tj ET /Extra Do`);
    const page = pdf.addPage();
    page.node.set(PDFName.Resources, resources);
    page.node.set(PDFName.Contents, context.register(context.flateStream(`/P${index} Do`)));
    return page;
  });
  const annotate = (entries) => anna.node.set(PDFName.Annots, context.obj([{ Rect: [0, 0, 9, 9], ...entries }]));
  return { pdf, context, resources, addForm, annotate, anna, bruno };
}

/** Every object in the copy of the first page, unpacked, whether or not anything refers to it. */
async function allInAnnasFile(pdf) {
  const { context } = await PDFDocument.load(await copyPages(await PDFDocument.load(await pdf.save()), [1]));
  return context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? object.dict.toString() + Buffer.from(decodePDFRawStream(object).decode()).toString()
        : object.toString(),
    )
    .join("\n");
}

const HIDING_PLACES = {
  "shared resources": () => {},
  "resources that the pages inherit": ({ pdf, anna, resources }) => {
    anna.node.delete(PDFName.Resources);
    pdf.catalog.Pages().set(PDFName.Resources, resources);
  },
  "a form that has the name of her font": ({ addForm }) => addForm("Extra", "/P1 9 Tf"),
  "a link to his page": ({ annotate, bruno }) => annotate({ Subtype: "Link", Dest: [bruno.ref, "Fit"] }),
  "a hidden note": ({ annotate, addForm }) => annotate({ F: 2, AP: { N: addForm("Note", "(BRUNO) Tj") } }),
  "a form field's parent": ({ annotate, addForm }) =>
    annotate({ Subtype: "Widget", AP: { N: addForm("Field", "") }, Parent: { V: PDFString.of("BRUNO") } }),
  "an article thread": ({ context, anna, bruno }) => anna.node.set(PDFName.of("B"), context.obj([{ P: bruno.ref }])),
  "a form's private data": ({ addForm }) => addForm("Extra", "", { PieceInfo: { Last: PDFString.of("BRUNO") } }),
  "a form that refers to his page": ({ addForm, bruno }) => addForm("Extra", "", { Origin: bruno.ref }),
  "an attached file": ({ pdf }) => pdf.attach(Buffer.from("BRUNO earns"), "all.csv"),
  bookmarks: ({ pdf, context }) =>
    pdf.catalog.set(PDFName.of("Outlines"), context.obj({ Title: PDFString.of("BRUNO") })),
};

test.for(Object.entries(HIDING_PLACES))("nothing of Bruno reaches Anna through %s", async ([, hide]) => {
  const payslips = await twoPayslips();
  await hide(payslips);

  const all = await allInAnnasFile(payslips.pdf);

  expect(all).toContain("ANNA earns");
  expect(all).not.toContain("BRUNO");
});

test("a form without resources of its own keeps what it draws", async () => {
  const { pdf, addForm } = await twoPayslips();
  addForm("Extra", "/Logo Do", {});
  addForm("Logo", "(ACME) Tj");

  expect(await allInAnnasFile(pdf)).toContain("ACME");
});

test("what a form field shows stays on the page", async () => {
  const { pdf, addForm, annotate } = await twoPayslips();
  annotate({ Subtype: "Widget", AP: { N: addForm("Field", "(Net 1500) Tj") } });

  expect(await allInAnnasFile(pdf)).toContain("Net 1500");
});
