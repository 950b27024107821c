import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { TextColour } from "./text.tsx";
import { useColours } from "./theme.ts";

interface Props {
  icon: LucideIcon;
  colour?: TextColour;
  size?: number;
}

export function Icon({ icon: Drawing, colour = "muted", size = 20 }: Props): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawing color={colours[colour]} size={size} strokeWidth={1.9} />
    </View>
  );
}
