/** Converts `{name: {label, onAction}}` into a view's screen-reader action props. */
export function buildActionProps(actions) {
  return {
    accessibilityActions: Object.entries(actions).map(([name, {label}]) => ({
      name,
      label,
    })),
    onAccessibilityAction: ({nativeEvent}) =>
      actions[nativeEvent.actionName]?.onAction(),
  };
}
