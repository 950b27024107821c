import type { Language } from "@hr/rules/language";
import type { Content } from "pdfmake/interfaces.js";
import { encode } from "uqr";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { INKS, PAGE, writePdf } from "../../../exports/pdf.ts";

/** The size of a bank card, in points. The padding is also the blank edge that a QR code needs. */
const CARD = { width: 243, height: 153, padding: 16 };
const QR_SIZE = 100;
const QR_PIXELS = 300;
const COLUMNS = 2;
const BADGES_PER_PAGE = 8;
const LONG_NAME_LENGTH = 40;

export interface BadgeSheets {
  title: string;
  language: Language;
  company: string;
  badges: Badge[];
}

interface Badge {
  name: string;
  code: string;
}

/** pdfmake's own QR codes keep an object for each square, which takes much memory for a whole plant. */
async function drawQrCode(text: string): Promise<string> {
  const { default: sharp } = await import("sharp");
  const { size, data } = encode(text, { ecc: "M", border: 0 });
  const squares = Uint8Array.from(data.flat(), (isDark) => (isDark ? 0 : 255));
  const png = await sharp(squares, { raw: { width: size, height: size, channels: 1 } })
    .resize(QR_PIXELS, QR_PIXELS, { kernel: "nearest" })
    .toColourspace("b-w")
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString("base64")}`;
}

async function drawBadge(company: string, { name, code }: Badge, index: number): Promise<Content> {
  const place = index % BADGES_PER_PAGE;
  const x = (PAGE.width - COLUMNS * CARD.width) / 2 + (place % COLUMNS) * CARD.width;
  const y = PAGE.margin + Math.floor(place / COLUMNS) * CARD.height;
  const words: Content[] = [
    { text: name, fontSize: name.length > LONG_NAME_LENGTH ? 8 : 13, bold: true },
    { text: company, fontSize: 8, color: INKS.muted, marginTop: 4 },
  ];
  return [
    { text: "", pageBreak: index > 0 && place === 0 ? "before" : undefined },
    {
      canvas: [{ type: "rect", x: 0, y: 0, w: CARD.width, h: CARD.height, lineColor: INKS.muted, lineWidth: 0.25 }],
      absolutePosition: { x, y },
    },
    {
      columns: [
        { width: QR_SIZE, image: await drawQrCode(code) },
        { width: CARD.width - QR_SIZE - 2.5 * CARD.padding, stack: words },
      ],
      columnGap: CARD.padding,
      absolutePosition: { x: x + CARD.padding, y: y + (CARD.height - QR_SIZE) / 2 },
    },
  ];
}

export async function renderBadges({ title, language, company, badges }: BadgeSheets): Promise<Uint8Array> {
  const content: Content[] = [];
  for (const [index, badge] of badges.entries()) content.push(await drawBadge(company, badge, index));
  return writePdf({ title, language, footer: `${company} · ${title}`, content });
}

export const renderBadgesOffThread = offMainThread(import.meta.url, renderBadges);
