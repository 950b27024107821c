import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useSession } from "../../session/session-context.ts";
import { useUnsentWrites } from "../../sync/queue-context.ts";
import { Button, IconButton } from "../../ui/button.tsx";
import { useConfirm } from "../../ui/overlays/confirm.tsx";
import { useAccountsText } from "./text.ts";

export function SignOutButton({ asIcon }: { asIcon?: boolean }): ReactNode {
  const t = useAccountsText();
  const session = useSession();
  const confirm = useConfirm();
  const count = useUnsentWrites().length;

  async function signOut(): Promise<void> {
    const warning = { title: t("unsentTitle", { count }), message: t("unsentMessage"), action: t("signOutAnyway") };
    if (count === 0 || (await confirm(warning))) await session.signOut();
  }

  if (asIcon) return <IconButton icon={LogOut} label={t("signOut")} onPress={signOut} />;
  return <Button kind="plain" label={t("signOut")} onPress={signOut} />;
}
