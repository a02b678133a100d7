import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

const SETTLE_ROUND_COUNT = 4;

/** The fakes resolve at once, so a few timer rounds finish every query that an effect starts. */
export async function settleUpdates() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

async function pressElement(role: 'button' | 'radio' | 'checkbox' | 'link', name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleUpdates();
}

export function pressButton(name: Name) {
  return pressElement('button', name);
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressButton(name);
}

export function selectChoice(name: Name) {
  return pressElement('radio', name);
}

export function toggleCheckbox(name: Name) {
  return pressElement('checkbox', name);
}

export function openTab(name: 'Projects' | 'Materials' | 'Settings') {
  return pressButton(new RegExp(`^${name}, tab`));
}

export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await settleUpdates();
}

export async function focusField(label: Name) {
  fireEvent(await screen.findByLabelText(label), 'focus');
  await settleUpdates();
}

/** Replaces the field's text and, as on a phone, leaves it focused. */
export async function enterText(label: Name, text: string) {
  await focusField(label);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleUpdates();
}

/** Presses the space-separated keys of the length keypad, such as `'6 Next 6 ½'`. */
export function pressKeys(keys: string) {
  return pressButtons(...keys.split(' '));
}

/** The native header's back button is outside React, so this sends the event that it causes. */
export async function goBack() {
  const topScreen = screen.UNSAFE_root.findAll(
    (node) => 'onNativeDismissCancelled' in node.props,
  ).at(-1)!;
  act(() => topScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  await settleUpdates();
}
