import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useDevice } from "../device/device-context.ts";
import { defineText } from "../text/define-text.ts";
import { Button } from "./button.tsx";
import { showToast } from "./overlays/toasts.tsx";

const useText = defineText("copyButton", {
  copy: { en: "Copy", it: "Copia" },
  copyOrShare: { en: "Copy or share", it: "Copia o condividi" },
  copied: { en: "Copied", it: "Copiato" },
});

/** It draws nothing where the device cannot copy, so the text beside it should be selectable. */
export function CopyButton({ text }: { text: string }): ReactNode {
  const t = useText();
  const { page, sharing } = useDevice();
  const { copyText } = sharing;
  if (!copyText) return null;

  if (!page) return <Button kind="secondary" icon={Copy} label={t("copyOrShare")} onPress={() => copyText(text)} />;
  const copy = (): Promise<void> => copyText(text).then(() => showToast(t("copied")));
  return <Button kind="secondary" icon={Copy} label={t("copy")} onPress={copy} />;
}
