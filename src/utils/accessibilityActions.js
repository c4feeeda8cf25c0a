/** Returns the props that offer `actions` ({label, onPress}) in a screen reader's actions menu. */
export function buildAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
