import { TextInput } from 'react-native';

/** Returns the label of the input on which `focus` was last called. */
export function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}
