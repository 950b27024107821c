import { transition, type AnyStateMachine, type EventFromLogic, type StateValueFrom } from "xstate";

/** The status that a stored record moves to, or null if its lifecycle has no such move. */
export function nextStatus<Machine extends AnyStateMachine>(
  machine: Machine,
  status: StateValueFrom<Machine>,
  event: EventFromLogic<Machine>,
): StateValueFrom<Machine> | null {
  const current = machine.resolveState({ value: status, context: {} });
  if (!current.can(event)) return null;
  const [next] = transition<AnyStateMachine>(machine, current, event);
  return next.value;
}
