import type { LucideIcon } from "lucide-react-native";
import CircleX from "lucide-react-native/icons/circle-x";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFailureText } from "../../../../refusals/use-failure-text.ts";
import { Icon } from "../../../../ui/icon.tsx";
import { Stack } from "../../../../ui/layout/stack.tsx";
import { TapArea } from "../../../../ui/tap-area.tsx";
import { Text } from "../../../../ui/text.tsx";
import { radius, space, themedStyles, useColours, type Tone } from "../../../../ui/theme.ts";
import { useAnnouncement } from "../../../../ui/use-announcement.ts";
import type { Greeter, Greeting } from "./create-greeter.ts";
import { useKioskText } from "./text.ts";

const DIRECTIONS = {
  in: { tone: "good", icon: LogIn, opposite: "out", objection: "leaving" },
  out: { tone: "accent", icon: LogOut, opposite: "in", objection: "arriving" },
} as const;

function wordingOf(
  { kind, open }: Greeting,
  time: string,
): "alreadyIn" | "alreadyOut" | "goodbye" | "morning" | "afternoon" | "evening" {
  if (!open) return kind === "in" ? "alreadyIn" : "alreadyOut";
  if (kind === "out") return "goodbye";
  if (time < "03:00" || time >= "18:00") return "evening";
  return time < "12:00" ? "morning" : "afternoon";
}

interface GreetingProps {
  greeting: Greeting;
  /** As `HH:MM` at the site. */
  time: string;
  onChange: Greeter["changeDirection"];
}

export function GreetingPanel({ greeting, time, onChange }: GreetingProps): ReactNode {
  const t = useKioskText();
  const styles = useStyles();
  const { person, kind, open } = greeting;
  const { tone, icon, opposite, objection } = DIRECTIONS[kind];
  return (
    <Panel tone={tone} icon={icon} headline={t(wordingOf(greeting, time), { name: person.givenName, time })}>
      {open && (
        <TapArea style={styles.objection} onPress={() => onChange(open, opposite)}>
          <Text variant="title" align="center">
            {t(objection)}
          </Text>
        </TapArea>
      )}
    </Panel>
  );
}

export function FailurePanel({ failure }: { failure: unknown }): ReactNode {
  const t = useKioskText();
  const failureText = useFailureText();
  return (
    <Panel tone="bad" icon={CircleX} headline={t("notClocked")}>
      <Text variant="title" align="center">
        {failureText(failure)}
      </Text>
    </Panel>
  );
}

interface PanelProps {
  tone: Tone;
  icon: LucideIcon;
  headline: string;
  children: ReactNode;
}

function Panel({ tone, icon, headline, children }: PanelProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  useAnnouncement(headline);
  return (
    <View style={[styles.panel, { backgroundColor: colours[`${tone}Soft`] }]}>
      <Stack gap="s" align="center">
        <Icon icon={icon} colour={tone} size={48} />
        <Text variant="figure" colour={tone} align="center" role="alert">
          {headline}
        </Text>
      </Stack>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: { flexGrow: 1, justifyContent: "center", gap: space.l, padding: space.l, borderRadius: radius.group },
  // It is quiet, or people would tap it to confirm.
  objection: {
    padding: space.l,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
}));
