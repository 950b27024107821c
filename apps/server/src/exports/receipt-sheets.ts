import { degrees, PDFDocument, type PDFPage } from "@cantoo/pdf-lib";
import { CONTENT_WIDTH, PAGE } from "./pdf.ts";

export interface ReceiptFile {
  mediaType: "application/pdf" | "image/jpeg";
  bytes: Uint8Array | undefined;
}

interface Size {
  width: number;
  height: number;
}

const CAPTION_HEIGHT = 56;
const FRAME_TOP = PAGE.height - PAGE.margin - CAPTION_HEIGHT;
const FRAME_HEIGHT = FRAME_TOP - PAGE.footer;

/**
 * Each page of a receipt on a sheet of its own, with room left for a caption. A file that cannot be drawn gives
 * no sheets. They are made in a document apart, so that such a file cannot spoil the one that it was to join.
 */
export async function receiptSheets({ mediaType, bytes }: ReceiptFile): Promise<PDFPage[]> {
  if (!bytes) return [];
  const sheets = await PDFDocument.create();
  try {
    await (mediaType === "application/pdf" ? addPages(sheets, bytes) : addPhoto(sheets, bytes));
    await sheets.flush();
    return sheets.getPages();
  } catch {
    return [];
  }
}

/** Where a picture stands: centred at the top of the frame, and shrunk if it does not fit. */
function place(picture: Size): Size & { x: number; y: number; scale: number } {
  const scale = Math.min(1, CONTENT_WIDTH / picture.width, FRAME_HEIGHT / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return { x: (PAGE.width - width) / 2, y: FRAME_TOP - height, width, height, scale };
}

async function addPhoto(sheets: PDFDocument, bytes: Uint8Array): Promise<void> {
  const photo = await sheets.embedJpg(bytes);
  sheets.addPage([PAGE.width, PAGE.height]).drawImage(photo, place(photo));
}

async function addPages(sheets: PDFDocument, bytes: Uint8Array): Promise<void> {
  const receipt = await PDFDocument.load(bytes);
  // What was typed into a form is not part of its page until it is flattened.
  receipt.getForm().flatten({ updateFieldAppearances: false });
  for (const page of receipt.getPages()) await addPage(sheets, page);
}

async function addPage(sheets: PDFDocument, page: PDFPage): Promise<void> {
  const isBlank = !page.node.Contents();
  if (isBlank) return;

  const box = page.getCropBox();
  const picture = await sheets.embedPage(page, {
    left: box.x,
    bottom: box.y,
    right: box.x + box.width,
    top: box.y + box.height,
  });

  // A scan is often stored on its side, with a clockwise turn to apply. It turns about its lower left corner.
  const turn = ((page.getRotation().angle % 360) + 360) % 360;
  const { x, y, width, height, scale } = place(turn % 180 === 0 ? box : { width: box.height, height: box.width });
  sheets.addPage([PAGE.width, PAGE.height]).drawPage(picture, {
    x: turn === 180 || turn === 270 ? x + width : x,
    y: turn === 90 || turn === 180 ? y + height : y,
    xScale: scale,
    yScale: scale,
    rotate: degrees(-turn),
  });
}
