import type { MomentInputProps } from "@hr/client/device/device.ts";
import { useCommonText } from "@hr/client/text/common-text.ts";
import { useLocale } from "@hr/client/text/locale.ts";
import { useFormat } from "@hr/client/text/use-format.ts";
import { Button } from "@hr/client/ui/button.tsx";
import { FieldButton } from "@hr/client/ui/fields/field.tsx";
import { Stack } from "@hr/client/ui/layout/stack.tsx";
import { Sheet } from "@hr/client/ui/overlays/sheet.tsx";
import { dateAtOffset, timeAtOffset } from "@hr/rules/calendar/instants";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";

/** The picker runs in UTC, so that a date or a time of day never passes through the phone's zone. */
export function MomentInput({ mode, label, value, invalid, onChange }: MomentInputProps): ReactNode {
  const t = useCommonText();
  const format = useFormat();
  const { tag } = useLocale();
  const [picked, setPicked] = useState<Date | null>(null);

  function open(): void {
    // An empty field opens on the phone's own date, since a founder has no site yet.
    const now = new Date();
    const today = dateAtOffset(now, -now.getTimezoneOffset());
    const start = new Date(mode === "date" ? `${value || today}T12:00:00Z` : `${today}T${value || "09:00"}:00Z`);
    if (Platform.OS === "ios") return setPicked(start);

    // As a component, Android's dialog would jump back to `start` whenever the form draws again.
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: "UTC",
      is24Hour: true,
      onValueChange: (_, moment) => choose(moment),
    });
  }

  function choose(moment: Date): void {
    setPicked(null);
    onChange(mode === "date" ? dateAtOffset(moment, 0) : timeAtOffset(moment, 0));
  }

  const text = mode === "date" && value ? format.date(value) : value;
  return (
    <>
      <FieldButton
        label={label}
        text={text}
        icon={mode === "date" ? Calendar : Clock}
        invalid={invalid}
        onPress={open}
      />
      {picked && (
        <Sheet
          title={label}
          onClose={() => setPicked(null)}
          footer={<Button label={t("done")} onPress={() => choose(picked)} />}
        >
          <Stack align="center">
            <DateTimePicker
              mode={mode}
              value={picked}
              timeZoneName="UTC"
              locale={tag}
              display={mode === "date" ? "inline" : "spinner"}
              onValueChange={(_, moment) => setPicked(moment)}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
