import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { useColours } from "../ui/theme.ts";

export function useNavigationTheme(): Theme {
  const base = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colours = useColours();
  return useMemo(() => {
    const { accent, ground, surface, ink, line, bad } = colours;
    return {
      ...base,
      colors: { primary: accent, background: ground, card: surface, text: ink, border: line, notification: bad },
    };
  }, [base, colours]);
}
