import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { Platform, useColorScheme } from "react-native";
import { useColours } from "../ui/theme.ts";

// React Navigation names other fonts for a browser than React Native's text does.
const WEB_FONTS: Theme["fonts"] = {
  regular: { fontFamily: "System", fontWeight: "400" },
  medium: { fontFamily: "System", fontWeight: "600" },
  bold: { fontFamily: "System", fontWeight: "600" },
  heavy: { fontFamily: "System", fontWeight: "700" },
};

export function useNavigationTheme(): Theme {
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colours = useColours();
  return useMemo(() => {
    const { accent, ground, surface, ink, line, bad } = colours;
    return {
      ...base,
      fonts: Platform.OS === "web" ? WEB_FONTS : base.fonts,
      colors: { primary: accent, background: ground, card: surface, text: ink, border: line, notification: bad },
    };
  }, [base, colours]);
}
