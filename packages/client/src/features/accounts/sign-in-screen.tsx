import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDevice } from "../../device/device-context.ts";
import { Scroller } from "../../ui/layout/scroller.tsx";
import { Stack } from "../../ui/layout/stack.tsx";
import { Text } from "../../ui/text.tsx";
import { space } from "../../ui/theme.ts";
import { addressAwaitingCode } from "./awaited-code.ts";
import { FirstStep } from "./first-step.tsx";
import { Logo } from "./logo.tsx";
import { SecondStep } from "./second-factor/second-step.tsx";
import { useAccountsText } from "./text.ts";

export default function SignInScreen({ lapsed }: { lapsed: boolean }): ReactNode {
  const t = useAccountsText();
  const { storage } = useDevice();
  const [codeSentTo, setCodeSentTo] = useState<string | null>();
  const [ticket, setTicket] = useState<string | null>(null);
  useEffect(() => void addressAwaitingCode(storage).then(setCodeSentTo, () => setCodeSentTo(null)), [storage]);

  function startAgain(): void {
    setCodeSentTo(null);
    setTicket(null);
  }

  if (codeSentTo === undefined) return null;
  return (
    <SafeAreaView style={styles.page}>
      <Scroller contentContainerStyle={styles.content}>
        <Logo />
        <Stack gap="xs">
          <Text variant="title" role="heading">
            HR Timesheet Expense
          </Text>
          <Text colour="muted">{t("tagline")}</Text>
        </Stack>
        {ticket === null ? (
          <FirstStep lapsed={lapsed} codeSentTo={codeSentTo} onSecondStep={setTicket} />
        ) : (
          <SecondStep ticket={ticket} onStartAgain={startAgain} />
        )}
      </Scroller>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    padding: space.xl,
    gap: space.l,
  },
});
