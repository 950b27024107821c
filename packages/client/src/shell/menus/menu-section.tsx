import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { MenuGroup } from "../../navigation/define-screen.ts";
import { isAmong, useScreens } from "../../navigation/screens-context.ts";
import { Section } from "../../ui/layout/section.tsx";
import { Row } from "../../ui/row.tsx";
import { useMenuItems } from "./menu.ts";

/** A group's screens, less those that have a tab. */
export function MenuSection({ group, title }: { group: MenuGroup; title?: string }): ReactNode {
  const navigation = useNavigation();
  const { tabs } = useScreens();
  const items = useMenuItems(group).filter(({ name }) => !isAmong(tabs, name));
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.map(({ name, title: label, icon, Badge }) => (
        <Row
          key={name}
          title={label}
          icon={icon}
          trailing={Badge && <Badge />}
          onPress={() => navigation.dispatch(StackActions.push(name))}
        />
      ))}
    </Section>
  );
}
