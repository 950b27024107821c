import { Refusal } from "@hr/rules/refusals/refusal";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useContext, useState, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "../ui/icon.tsx";
import { Section } from "../ui/layout/section.tsx";
import { Stack } from "../ui/layout/stack.tsx";
import { Text } from "../ui/text.tsx";
import { DIMMED, space, TARGET } from "../ui/theme.ts";
import { FailureContext } from "./bound-fields.tsx";

interface Props {
  title: string;
  /** Says what is inside. */
  summary: string;
  /** The form's fields inside. A refusal of one of them opens the fold. */
  fields: string[];
  children: ReactNode;
}

/** Keeps a form's rare settings out of sight until they are asked for. */
export function Fold({ title, summary, fields, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const failure = useContext(FailureContext);
  const isRefused = failure instanceof Refusal && fields.some((field) => failure.field?.startsWith(field));
  if (isRefused && !open) setOpen(true);

  return (
    <Section padded>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={({ pressed }) => [styles.heading, pressed && DIMMED]}
      >
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" colour="muted">
            {summary}
          </Text>
        </Stack>
        <Icon icon={open ? ChevronUp : ChevronDown} size={18} />
      </Pressable>
      {open && children}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: space.m },
});
