import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from "react-native";

const LIGHT = {
  ground: "#F3F4F7",
  surface: "#FFFFFF",
  paper: "#FFFFFF",
  line: "#DFE2E8",
  outline: "#8A92A1",
  ink: "#14171D",
  muted: "#586070",
  mutedSoft: "#E8EAEF",
  accent: "#1F44A3",
  accentSoft: "#E5EBFA",
  onAccent: "#FFFFFF",
  good: "#17663F",
  goodSoft: "#E0F2E8",
  warning: "#855200",
  warningSoft: "#FCF0D6",
  bad: "#B0261E",
  badSoft: "#FCE8E6",
  scrim: "#0D0F1380",
  // Neighbours differ in lightness as well as in hue, so they stay apart for colour-blind readers.
  chart1: "#1F44A3",
  chart2: "#CC7A00",
  chart3: "#00604A",
  chart4: "#3D97D3",
  chart5: "#8F2D5B",
  chartRest: "#8A92A1",
  // A shift's colour stands behind its label, which is written in ink.
  blueShift: "#CFDEFC",
  greenShift: "#C6EBD3",
  amberShift: "#FADFA8",
  purpleShift: "#E0D3FA",
  tealShift: "#BDE9EC",
  pinkShift: "#FAD1E6",
  redShift: "#FACCC6",
  greyShift: "#DADDE4",
};

export type Colours = typeof LIGHT;

const DARK: Colours = {
  ground: "#0D0F13",
  surface: "#191C22",
  paper: "#FFFFFF",
  line: "#2C313A",
  outline: "#6B7383",
  ink: "#EEF0F4",
  muted: "#A2AAB8",
  mutedSoft: "#272B34",
  accent: "#9DB8FF",
  accentSoft: "#1F2B4A",
  onAccent: "#0B1633",
  good: "#76D3A0",
  goodSoft: "#153325",
  warning: "#F2BE5C",
  warningSoft: "#3A2D10",
  bad: "#FF9C94",
  badSoft: "#421D1B",
  scrim: "#000000B3",
  chart1: "#9DB8FF",
  chart2: "#D97B1E",
  chart3: "#A8EBCF",
  chart4: "#2F80D0",
  chart5: "#F2DC5D",
  chartRest: "#6B7383",
  blueShift: "#28417A",
  greenShift: "#1D5237",
  amberShift: "#644711",
  purpleShift: "#49357A",
  tealShift: "#14505A",
  pinkShift: "#6A2A4D",
  redShift: "#702B25",
  greyShift: "#3D434F",
};

/** Each tone has a colour for text, and a soft one to stand behind it. */
export type Tone = "muted" | "accent" | "good" | "warning" | "bad";

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { control: 10, group: 12, pill: 999 };
export const TARGET = 44;
export const DIMMED = { opacity: 0.5 };
export const WIDTHS = { form: 680, wide: 1180 };

const WIDE_FROM = 900;

export function useColours(): Colours {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Declares styles that use colours, and gives the hook that reads them for the current theme. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const [light, dark] = [StyleSheet.create(build(LIGHT)), StyleSheet.create(build(DARK))];
  return function useStyles() {
    return useColorScheme() === "dark" ? dark : light;
  };
}
