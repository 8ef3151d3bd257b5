const PHONE_ONLY_LIST_PROPS = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];

/** LegendList's browser build passes these props to a DOM element, and React logs each as an error. */
export function ignoreListPropWarnings(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const [, propName] = values;
    if (!PHONE_ONLY_LIST_PROPS.includes(String(propName))) {
      logError(...values);
    }
  };
}
