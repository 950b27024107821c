import type { Widget } from "@hr/rules/dashboard/widgets";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FormScreen } from "../../../forms/form-frames.tsx";
import { Button, IconButton } from "../../../ui/button.tsx";
import { Icon } from "../../../ui/icon.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { Row } from "../../../ui/row.tsx";
import { Text } from "../../../ui/text.tsx";
import { space } from "../../../ui/theme.ts";
import { useWidgetName } from "../text.ts";
import { useDashboard } from "../use-dashboard.ts";
import { CATALOGUE } from "../widgets/catalogue.ts";
import { useEditText } from "./text.ts";
import { useWidgetForm } from "./use-widget-form.ts";

export default function EditScreen(): ReactNode {
  return <Loaded query={useDashboard()}>{({ widgets }) => <WidgetEditor saved={widgets} />}</Loaded>;
}

function WidgetEditor({ saved }: { saved: Widget[] }): ReactNode {
  const t = useEditText();
  const nameOf = useWidgetName();
  const { form, shown, others, lastChange, place, remove, reset } = useWidgetForm(saved);

  return (
    <FormScreen form={form} otherActions={<Button kind="secondary" label={t("reset")} onPress={reset} />}>
      <Section title={t("shown")}>
        {shown.length === 0 && <Row title={t("noneShown")} />}
        {shown.map((widget, index) => {
          const name = nameOf(widget);
          return (
            <WidgetRow key={widget} widget={widget}>
              <IconButton
                icon={ArrowUp}
                label={t("up", { name })}
                disabled={index === 0}
                onPress={() => place(widget, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t("down", { name })}
                disabled={index === shown.length - 1}
                onPress={() => place(widget, index + 1)}
              />
              <IconButton icon={CircleMinus} label={t("remove", { name })} onPress={() => remove(widget)} />
            </WidgetRow>
          );
        })}
      </Section>
      {/* A browser's screen reader reads a status out when it changes. */}
      <View role="status" style={styles.status}>
        <Text variant="small" colour="muted">
          {lastChange ?? t("everywhere")}
        </Text>
      </View>
      {others.length > 0 && (
        <Section title={t("others")}>
          {others.map((widget) => (
            <WidgetRow key={widget} widget={widget}>
              <IconButton
                icon={CirclePlus}
                label={t("add", { name: nameOf(widget) })}
                onPress={() => place(widget, shown.length)}
              />
            </WidgetRow>
          ))}
        </Section>
      )}
    </FormScreen>
  );
}

function WidgetRow({ widget, children }: { widget: Widget; children: ReactNode }): ReactNode {
  const nameOf = useWidgetName();
  return (
    <View style={styles.row}>
      <Inline gap="m" grow>
        <Icon icon={CATALOGUE[widget].icon} />
        <Text>{nameOf(widget)}</Text>
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: space.xs, paddingLeft: space.l },
  status: { marginTop: -space.s, paddingHorizontal: space.xs },
});
