import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "../../../ui/chip.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import type { SavedReport } from "./use-saved-reports.ts";

interface Props {
  reports: SavedReport[];
  opened: SavedReport | undefined;
  onOpen: (report: SavedReport) => void;
}

export function SavedReportChips({ reports, opened, onOpen }: Props): ReactNode {
  if (reports.length === 0) return null;
  return (
    <ScrollView horizontal>
      <Inline>
        {reports.map((report) => (
          <Chip
            key={report.id}
            text={report.name}
            icon={Bookmark}
            highlighted={report === opened}
            onPress={() => onOpen(report)}
          />
        ))}
      </Inline>
    </ScrollView>
  );
}
