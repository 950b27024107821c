import { PIN_LENGTH } from "@hr/rules/terminals/kiosk/credentials";
import Delete from "lucide-react-native/icons/delete";
import { useState, type ReactNode } from "react";
import { useCommonText } from "../../../../text/common-text.ts";
import { Button } from "../../../../ui/button.tsx";
import { Icon } from "../../../../ui/icon.tsx";
import { Inline, Stack } from "../../../../ui/layout/stack.tsx";
import { TapArea } from "../../../../ui/tap-area.tsx";
import { Text } from "../../../../ui/text.tsx";
import { DIMMED, radius, themedStyles } from "../../../../ui/theme.ts";
import type { NumberAndPin } from "./check-pin.ts";
import { useKioskText } from "./text.ts";
import { useIdleTimeout } from "./use-idle-timeout.ts";

const ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface Props {
  onEnter: (entered: NumberAndPin) => void;
  onClose: () => void;
}

/** The app draws its own, because a tablet hides the system's keyboard while a card reader is plugged in. */
export function Keypad({ onEnter, onClose }: Props): ReactNode {
  const t = useKioskText();
  const common = useCommonText();
  const styles = useStyles();
  const [number, setNumber] = useState<string | null>(null);
  const [typed, setTyped] = useState("");
  const mayGoOn = number === null && typed !== "";
  useIdleTimeout(onClose, typed);

  function type(digit: string): void {
    const digits = typed + digit;
    if (number !== null && digits.length === PIN_LENGTH) onEnter({ number, pin: digits });
    else setTyped(digits);
  }

  function goOnToPin(): void {
    setNumber(typed);
    setTyped("");
  }

  function digitKey(digit: string): ReactNode {
    return (
      <TapArea key={digit} label={digit} style={styles.key} onPress={() => type(digit)}>
        <Text variant="title">{digit}</Text>
      </TapArea>
    );
  }

  return (
    <Stack gap="s">
      <Inline justify="space-between">
        <Text variant="title" role="heading">
          {t(number === null ? "yourNumber" : "yourPin")}
        </Text>
        <Button kind="plain" label={common("cancel")} onPress={onClose} />
      </Inline>
      <Text variant="figure" align="center" lines={1}>
        {number === null ? typed || "–" : "●".repeat(typed.length).padEnd(PIN_LENGTH, "○")}
      </Text>
      {ROWS.map((row) => (
        <Inline key={row.join()}>{row.map(digitKey)}</Inline>
      ))}
      <Inline align="stretch">
        <TapArea label={t("erase")} style={styles.key} onPress={() => setTyped(typed.slice(0, -1))}>
          <Icon icon={Delete} colour="ink" size={26} />
        </TapArea>
        {digitKey("0")}
        <TapArea style={[styles.key, styles.next, !mayGoOn && DIMMED]} disabled={!mayGoOn} onPress={goOnToPin}>
          <Text variant="strong" colour="onAccent" tight>
            {t("next")}
          </Text>
        </TapArea>
      </Inline>
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  key: {
    flex: 1,
    minHeight: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  next: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
