import { copyFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { TranscriptLine } from "@hr/rules/receipts/transcript";
import Tesseract from "tesseract.js";
import { open, type GreyImage } from "./grey-image.ts";

const LANGUAGES = ["deu", "eng", "ita"] as const;

/** One way to read a page. */
export interface Try {
  language: (typeof LANGUAGES)[number];
  scale: number;
  /** Joins the dots of a dot-matrix printer and the gaps of a worn thermal one. */
  blur: number;
  /** Above 1, brings a till's narrow letters closer to those that Tesseract was trained on. */
  widening: number;
}

export interface PlacedLine extends TranscriptLine {
  /** In the page's pixels. */
  top: number;
  bottom: number;
}

const NO_CHATTER = "debug_file /dev/null";

let engine: Tesseract.Worker | undefined;
let spoken: Try["language"] | undefined;

/** It wants all languages in one folder. Left to itself, it would download them and cache them in the working folder. */
async function startEngine(): Promise<Tesseract.Worker> {
  const langPath = await mkdtemp(join(tmpdir(), "receipt-reader-"));
  for (const language of LANGUAGES) {
    const file = `${language}.traineddata.gz`;
    await copyFile(
      new URL(import.meta.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${file}`)),
      join(langPath, file),
    );
  }
  const started = Tesseract.createWorker(
    [...LANGUAGES],
    Tesseract.OEM.LSTM_ONLY,
    { langPath, cacheMethod: "none" },
    NO_CHATTER,
  );
  return started.finally(() => rm(langPath, { recursive: true }));
}

/** One engine changes language, which takes far less memory than one for each. */
async function engineFor(language: Try["language"]): Promise<Tesseract.Worker> {
  engine ??= await startEngine();
  if (language === spoken) return engine;
  spoken = language;
  await engine.reinitialize(language);
  await engine.setParameters({
    // As one block, a label and its amount stay on one line.
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
  });
  return engine;
}

export async function transcribe(page: GreyImage, { language, scale, blur, widening }: Try): Promise<PlacedLine[]> {
  const image = await open(page)
    .resize(Math.ceil(page.width * scale * widening), Math.ceil(page.height * scale), { fit: "fill" })
    .blur(blur)
    .toColourspace("b-w")
    .png({ compressionLevel: 0 })
    .toBuffer();
  const tesseract = await engineFor(language);
  const { data } = await tesseract.recognize(image, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ text, confidence, bbox }) => ({
      text: text.trim(),
      confidence,
      top: bbox.y0 / scale,
      bottom: bbox.y1 / scale,
    }));
}
