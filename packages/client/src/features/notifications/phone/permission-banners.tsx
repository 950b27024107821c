import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useCommonText } from "../../../text/common-text.ts";
import { Banner } from "../../../ui/banner.tsx";
import { usePhoneNoticesText } from "./text.ts";
import { usePermission } from "./use-permission.ts";

/** Stands where a push would help, so that the system's question comes with its reason. */
export function PushInvitation({ about }: { about: "approvals" | "decisions" }): ReactNode {
  const t = usePhoneNoticesText();
  const { permission, ask } = usePermission();
  if (permission !== "unasked") return null;
  return <Banner message={t(about)} action={{ label: t("turnOn"), onPress: ask }} />;
}

export function NotificationsDenied(): ReactNode {
  const t = usePhoneNoticesText();
  const common = useCommonText();
  if (usePermission().permission !== "denied") return null;
  return (
    <Banner
      tone="warning"
      message={t("denied")}
      action={{ label: common("settings"), onPress: () => Linking.openSettings() }}
    />
  );
}
