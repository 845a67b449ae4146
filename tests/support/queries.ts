import { screen, within } from '@testing-library/react-native';

/** An open dialog blocks the screen behind it, so controls are looked up in the dialog alone. */
function getActiveLayer() {
  const [dialog] = screen.root.findAll((node) => node.type === 'Modal');
  return dialog ? within(dialog) : screen;
}

export function getControl(name, role = 'button') {
  return getActiveLayer().getByRole(role, { name });
}

export function queryControl(name, role = 'button') {
  return getActiveLayer().queryByRole(role, { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** A figure with its unit, such as "12 stands". */
export function getSummary(name) {
  return screen.getByLabelText(name);
}

/** Any part of the reference area. */
export function queryReference() {
  return screen.queryAllByText(/reference/i)[0] ?? null;
}
