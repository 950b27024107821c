import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { create, type Font } from "fontkit";

export const MAIN_FONT = "Roboto";

/** "SC" has the Chinese and Japanese characters, and "KR" the Korean. Those two are large, so they are tried last. */
const NOTO_FAMILIES = [
  "Sans",
  ..."Arabic Hebrew Thai Lao Khmer Myanmar Armenian Georgian Ethiopic".split(" ").map((script) => `Sans ${script}`),
  ..."Bengali Gujarati Gurmukhi Kannada Malayalam Sinhala Tamil Telugu".split(" ").map((script) => `Sans ${script}`),
  "Emoji",
  "Sans SC",
  "Sans KR",
];

interface FontFiles {
  normal: string;
  bold: string;
}

function pathOf(file: string): string {
  return fileURLToPath(import.meta.resolve(file));
}

function notoFiles(family: string): FontFiles {
  const folder = `@expo-google-fonts/noto-${family.toLowerCase().replace(" ", "-")}`;
  const fileOf = (weight: string): string => pathOf(`${folder}/${weight}/Noto${family.replace(" ", "")}_${weight}.ttf`);
  return { normal: fileOf("400Regular"), bold: fileOf("500Medium") };
}

/** In the order in which they are tried. A PDF holds only the letters that it uses. */
export const FONTS: Record<string, FontFiles> = {
  [MAIN_FONT]: {
    normal: pathOf("pdfmake/fonts/Roboto/Roboto-Regular.ttf"),
    bold: pathOf("pdfmake/fonts/Roboto/Roboto-Medium.ttf"),
  },
  ...Object.fromEntries(NOTO_FAMILIES.map((family) => [`Noto ${family}`, notoFiles(family)])),
};

export function isFontFile(path: string): boolean {
  return Object.values(FONTS).some(({ normal, bold }) => path === normal || path === bold);
}

const charactersByFile = new Map<string, Set<number>>();

function charactersIn(file: string): Set<number> {
  const characters = charactersByFile.get(file) ?? new Set(openFont(file).characterSet);
  charactersByFile.set(file, characters);
  return characters;
}

function openFont(file: string): Font {
  const font = create(readFileSync(file));
  if ("fonts" in font) throw new Error(`${file} holds several fonts.`);
  return font;
}

/** The first font that can draw all of the text, or else the main one. */
export function fontFor(text: string): string {
  return Object.keys(FONTS).find((name) => canDraw(name, text)) ?? MAIN_FONT;
}

export function canDraw(font: string, text: string): boolean {
  const characters = charactersIn(FONTS[font]?.normal ?? "");
  const drawn = text.replace(/[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, "");
  return Array.from(drawn).every((character) => characters.has(character.codePointAt(0) ?? 0));
}
