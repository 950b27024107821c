import { offsetAt, timeAtOffset } from "@hr/rules/calendar/instants";
import Grip from "lucide-react-native/icons/grip";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMinute } from "../../../../session/use-site-clock.ts";
import { zoneOf } from "../../../../session/viewer.ts";
import { QueueContext } from "../../../../sync/queue-context.ts";
import { Badge } from "../../../../ui/badge.tsx";
import { Banner } from "../../../../ui/banner.tsx";
import { Button, IconButton } from "../../../../ui/button.tsx";
import { Scroller } from "../../../../ui/layout/scroller.tsx";
import { Inline } from "../../../../ui/layout/stack.tsx";
import { Text } from "../../../../ui/text.tsx";
import { space, useIsWide, WIDTHS } from "../../../../ui/theme.ts";
import { AboutSheet } from "./about-sheet.tsx";
import { BadgeCamera } from "./badge-camera.tsx";
import { CardReader } from "./card-reader.tsx";
import { Keypad } from "./keypad.tsx";
import { FailurePanel, GreetingPanel } from "./outcome-panels.tsx";
import type { Pairing } from "./pairing.ts";
import { useKioskText } from "./text.ts";
import { useKiosk } from "./use-kiosk.ts";

export function KioskScreen({ pairing }: { pairing: Pairing }): ReactNode {
  const t = useKioskText();
  const wide = useIsWide();
  const minute = useMinute();
  const { kiosk, state, isConnected, hasWrongClock, greeting, failure, follow } = useKiosk(pairing);
  const [open, setOpen] = useState<"keypad" | "about" | null>(null);
  const timeOf = (at: Date): string => timeAtOffset(at, offsetAt(zoneOf(state), at));

  function closeAndFollow(attempt: Promise<void>): void {
    setOpen(null);
    follow(attempt);
  }

  function openKeypad(): void {
    follow(kiosk.greeter.finish());
    setOpen("keypad");
  }

  function panel(): ReactNode {
    if (failure !== null) return <FailurePanel failure={failure} />;
    if (greeting) {
      return <GreetingPanel greeting={greeting} time={timeOf(greeting.at)} onChange={kiosk.greeter.changeDirection} />;
    }
    return (
      <View style={styles.prompt}>
        <Text variant="figure">{timeOf(minute)}</Text>
        <Text variant="title" role="heading" align="center">
          {t("showBadge")}
        </Text>
      </View>
    );
  }

  return (
    <QueueContext value={kiosk.queue}>
      <Scroller contentContainerStyle={styles.content}>
        <Inline>
          <Inline wrap grow>
            <Text variant="strong">{state.name}</Text>
            {!isConnected && <Badge tone="warning" label={t("offline")} />}
          </Inline>
          <IconButton icon={Info} label={t("about")} onPress={() => setOpen("about")} />
        </Inline>
        {hasWrongClock && <Banner tone="warning" message={t("wrongClock")} />}
        <View style={[styles.halves, wide && styles.sideBySide]}>
          <BadgeCamera onRead={(code) => closeAndFollow(kiosk.readBadge(code))} />
          <View style={wide ? styles.half : styles.lowerPart}>
            {open === "keypad" ? (
              <Keypad onEnter={(entered) => closeAndFollow(kiosk.enterPin(entered))} onClose={() => setOpen(null)} />
            ) : (
              <>
                {panel()}
                <Button kind="secondary" icon={Grip} label={t("usePin")} onPress={openKeypad} />
              </>
            )}
          </View>
        </View>
      </Scroller>
      {open === "about" ? (
        <AboutSheet state={state} sync={kiosk.sync} onClose={() => setOpen(null)} />
      ) : (
        <CardReader onRead={(typed) => closeAndFollow(kiosk.readCard(typed))} />
      )}
    </QueueContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: "100%", maxWidth: WIDTHS.wide, alignSelf: "center", padding: space.l, gap: space.m },
  halves: { flexGrow: 1, gap: space.l },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1, justifyContent: "center", gap: space.m },
  lowerPart: { minHeight: 360, gap: space.m },
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.s },
});
