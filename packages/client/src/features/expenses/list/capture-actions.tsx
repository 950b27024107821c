import Camera from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { AddFooter } from "../../../ui/add-footer.tsx";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { CameraDenied, useIsAtDesk } from "../../receipts/receipt-sources.tsx";
import { useDroppedFiles } from "../../receipts/use-dropped-files.ts";
import { usePreloadedPickers } from "../form/use-preloaded-pickers.ts";
import type { ExpenseOptions } from "../use-expense-options.ts";
import { useScanning } from "../use-scanning.ts";
import { useListText } from "./text.ts";

/** Starts an expense: empty, or from a receipt that is photographed or dropped. */
export function CaptureActions({ options }: { options: ExpenseOptions }): ReactNode {
  const t = useListText();
  const navigator = useNavigator();
  const isAtDesk = useIsAtDesk();
  const { isCameraDenied, scan, startDrafts } = useScanning(options, (id) => navigator.open("expense", { id }));
  const hovering = useDroppedFiles(startDrafts);
  usePreloadedPickers();

  return (
    <>
      {hovering && <Banner message={t("dropHere")} />}
      {isCameraDenied && <CameraDenied onFiles={startDrafts} />}
      <AddFooter label={t("add")} onPress={() => navigator.open("expense")}>
        {!isAtDesk && <Button kind="secondary" icon={Camera} label={t("scan")} onPress={scan} />}
      </AddFooter>
    </>
  );
}
