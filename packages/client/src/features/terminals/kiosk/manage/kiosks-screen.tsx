import Printer from "lucide-react-native/icons/printer";
import Tablet from "lucide-react-native/icons/tablet";
import { useState, type ReactNode } from "react";
import { usePagedQuery } from "../../../../api/use-paged-query.ts";
import { useFormat } from "../../../../text/use-format.ts";
import { AddFooter } from "../../../../ui/add-footer.tsx";
import { Button } from "../../../../ui/button.tsx";
import { Screen } from "../../../../ui/layout/screen.tsx";
import { List } from "../../../../ui/list.tsx";
import { AddKioskSheet } from "./add-kiosk-sheet.tsx";
import { KioskBadge, KioskSheet } from "./kiosk-sheet.tsx";
import { KIOSKS } from "./kiosks-query.ts";
import { PrintBadgesSheet } from "./print-badges-sheet.tsx";
import { useKiosksText } from "./text.ts";
import { useKioskSites } from "./use-kiosk-sites.ts";

export default function KiosksScreen(): ReactNode {
  const t = useKiosksText();
  const format = useFormat();
  const kiosks = usePagedQuery(KIOSKS, {}, { polled: true });
  const sites = useKioskSites();
  const [sheet, setSheet] = useState<"add" | "print" | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = kiosks.data?.find(({ id }) => id === openId);

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <AddFooter label={t("add")} onPress={() => setSheet("add")}>
          <Button kind="secondary" icon={Printer} label={t("printBadges")} onPress={() => setSheet("print")} />
        </AddFooter>
      }
    >
      <List
        query={kiosks}
        empty={{ icon: Tablet, title: t("none"), message: t("noneHint") }}
        keyOf={({ id }) => id}
        row={(kiosk) => ({
          title: `${kiosk.name} · ${kiosk.siteName}`,
          subtitle: kiosk.syncedAt && t("syncedAt", { moment: format.moment(kiosk.syncedAt) }),
          trailing: <KioskBadge kiosk={kiosk} />,
          onPress: () => setOpenId(kiosk.id),
        })}
        columns={[
          { heading: t("name"), cell: ({ name }) => name },
          { heading: t("site"), cell: ({ siteName }) => siteName },
          { heading: t("lastSync"), cell: ({ syncedAt }) => (syncedAt ? format.moment(syncedAt) : "–") },
          { heading: t("status"), cell: (kiosk) => <KioskBadge kiosk={kiosk} /> },
        ]}
      />
      {sites && sheet === "add" && <AddKioskSheet sites={sites} onClose={() => setSheet(null)} />}
      {sites && sheet === "print" && <PrintBadgesSheet sites={sites} onClose={() => setSheet(null)} />}
      {open && <KioskSheet kiosk={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
