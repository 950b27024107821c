import { useEffect, useState, type ReactNode } from "react";
import type { Releases } from "../device/device.ts";
import { defineText } from "../text/define-text.ts";
import { Banner } from "../ui/banner.tsx";

const useText = defineText("release", {
  ready: { en: "A new version of the app is ready.", it: "È pronta una nuova versione dell’app." },
  reload: { en: "Reload", it: "Ricarica" },
});

/** Leaves the moment to the person, who may be in the middle of a form. */
export function ReleaseBanner({ releases }: { releases: Releases }): ReactNode {
  const t = useText();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => releases.watch(() => setIsReady(true)), [releases]);
  return isReady && <Banner message={t("ready")} action={{ label: t("reload"), onPress: releases.reload }} />;
}
