import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

/** They ignore `aria-label`. */
const SWITCHES = new Set(["RCTSwitch", "AndroidSwitch"]);
/** Their role comes from the system. */
const NATIVE_CONTROLS = new Set(["TextInput", ...SWITCHES]);

function isControl({ type, props }) {
  return NATIVE_CONTROLS.has(type) || (props.accessible && props.onClick !== undefined);
}

function hasRole({ type, props }) {
  return NATIVE_CONTROLS.has(type) || Boolean(props.role ?? props.accessibilityRole);
}

function nameOf(node) {
  if (typeof node === "string") return node;
  if (SWITCHES.has(node.type)) return node.props.accessibilityLabel ?? "";
  return node.props["aria-label"] ?? node.props.accessibilityLabel ?? node.children.map(nameOf).join("");
}

/** Describes each control on the screen that a screen reader could not announce. */
export function unnamedControls() {
  return screen.container
    .queryAll(isControl)
    .filter((control) => (!hasRole(control) || nameOf(control) === "") && !isHiddenFromAccessibility(control))
    .map((control) => ({ type: control.type, role: control.props.role, name: nameOf(control) }));
}
