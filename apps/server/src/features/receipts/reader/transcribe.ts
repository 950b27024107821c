import { fileURLToPath } from "node:url";
import type { Transcript } from "@hr/rules/receipts/transcript";
import Tesseract from "tesseract.js";

export type ReaderLanguage = "eng" | "ita" | "deu";

const NO_CHATTER = "debug_file /dev/null";

const started = new Map<ReaderLanguage, Tesseract.Worker>();

async function startTesseract(language: ReaderLanguage): Promise<Tesseract.Worker> {
  // Left to itself, it would download its data and cache it in the working folder.
  const installedData = {
    langPath: fileURLToPath(import.meta.resolve(`@tesseract.js-data/${language}/4.0.0_best_int`)),
    cacheMethod: "none",
  };
  const tesseract = await Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, installedData, NO_CHATTER);
  await tesseract.setParameters({
    // As one block, a label and its amount stay on one line.
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
  });
  started.set(language, tesseract);
  return tesseract;
}

export async function transcribe(image: Buffer, language: ReaderLanguage): Promise<Transcript> {
  const tesseract = started.get(language) ?? (await startTesseract(language));
  const { data } = await tesseract.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ text, confidence }) => ({ text: text.trim(), confidence }));
}
