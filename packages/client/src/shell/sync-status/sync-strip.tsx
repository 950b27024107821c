import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useOnline } from "../../api/use-online.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";
import { useUnsentWrites } from "../../sync/queue-context.ts";
import { isStuck } from "../../sync/queued-write.ts";
import { Icon } from "../../ui/icon.tsx";
import { Text } from "../../ui/text.tsx";
import { space, TARGET, useColours } from "../../ui/theme.ts";
import { useSyncText } from "./sync-text.ts";

/** Under every header: says when the app is offline, or a write is stuck or refused. */
export function SyncStrip(): ReactNode {
  const t = useSyncText();
  const online = useOnline();
  const writes = useUnsentWrites();
  const refused = writes.filter(({ state }) => state === "refused").length;
  if (refused > 0) return <Strip tone="bad" message={t("refused", { count: refused })} />;
  const stuck = writes.filter(isStuck).length;
  if (online && stuck > 0) return <Strip tone="bad" message={t("stuck", { count: stuck })} />;
  if (online && !writes.some(({ state }) => state === "retrying")) return null;

  const cause = t(online ? "unreachable" : "offline");
  return (
    <Strip
      tone="warning"
      message={writes.length === 0 ? cause : `${cause} · ${t("waiting", { count: writes.length })}`}
    />
  );
}

function Strip({ tone, message }: { tone: "bad" | "warning"; message: string }): ReactNode {
  const colours = useColours();
  const navigator = useNavigator();
  return (
    <Pressable
      role="button"
      onPress={() => navigator.open("sync")}
      style={[styles.strip, { backgroundColor: colours[`${tone}Soft`] }]}
    >
      <Icon icon={tone === "bad" ? CircleAlert : CloudOff} colour={tone} size={18} />
      <Text variant="label" colour={tone}>
        {message}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.l,
  },
});
