import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDevice } from "../../device/device-context.ts";
import { SignOutButton } from "../../features/accounts/sign-out-button.tsx";
import { MAIN_GROUPS } from "../../navigation/define-screen.ts";
import { useWorkplace } from "../../session/session-context.ts";
import { Icon } from "../../ui/icon.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { Text } from "../../ui/text.tsx";
import { radius, space, TARGET, themedStyles } from "../../ui/theme.ts";
import { FinderEntry } from "../finder/finder-entry.tsx";
import { LogoOrAvatar } from "./logo-or-avatar.tsx";
import { useMenuItems, useMenuText } from "./menu.ts";

interface Props {
  current: string | undefined;
  onOpen: (name: string) => void;
}

export function Sidebar(props: Props): ReactNode {
  const styles = useStyles();
  const { member, organisation } = useWorkplace();
  const hasMouse = useDevice().page?.hasMouse;
  return (
    <SafeAreaView role="navigation" edges={["top", "bottom", "left"]} style={styles.sidebar}>
      <View style={styles.identity}>
        <LogoOrAvatar />
        <Stack gap="none" grow>
          <Text variant="label" lines={1}>
            {member.name}
          </Text>
          <Text variant="small" colour="muted" lines={1}>
            {organisation.name}
          </Text>
        </Stack>
        <SignOutButton asIcon />
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        <FinderEntry style={[styles.item, hasMouse && styles.compact, styles.finder]} onOpenPage={props.onOpen} />
        {MAIN_GROUPS.map((group) => (
          <Group key={group} group={group} {...props} />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

function Group({ group, current, onOpen }: Props & { group: (typeof MAIN_GROUPS)[number] }): ReactNode {
  const t = useMenuText();
  const styles = useStyles();
  const items = useMenuItems(group);
  const hasMouse = useDevice().page?.hasMouse;
  if (items.length === 0) return null;
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="caption" colour="muted">
          {t(group)}
        </Text>
      </View>
      {items.map(({ name, title, icon, Badge }) => (
        <Pressable
          key={name}
          role="button"
          aria-current={name === current && "page"}
          onPress={() => onOpen(name)}
          style={({ pressed }) => [
            styles.item,
            hasMouse && styles.compact,
            (pressed || name === current) && styles.current,
          ]}
        >
          <Icon icon={icon} size={18} colour={name === current ? "accent" : "muted"} />
          <Stack grow>
            <Text variant={name === current ? "label" : "small"} colour={name === current ? "accent" : "ink"}>
              {title}
            </Text>
          </Stack>
          {Badge && <Badge />}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  sidebar: { width: 264, backgroundColor: colours.surface, borderRightWidth: 1, borderColor: colours.line },
  identity: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  groups: { padding: space.s, paddingTop: 0 },
  finder: { marginTop: space.xs, marginBottom: -space.s },
  heading: { paddingHorizontal: space.m, paddingTop: space.m, paddingBottom: 2 },
  item: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  // All of HR's entries fit a window that is 900 points high.
  compact: { minHeight: 30 },
  current: { backgroundColor: colours.accentSoft },
}));
