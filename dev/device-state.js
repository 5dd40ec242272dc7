/** The simulated phone's settings and outputs, by name. `saveValues` receives all of them after each change. */
export function createDeviceState(initialValues, saveValues) {
  const listeners = new Set();
  const values = { ...initialValues, isBackgrounded: false };

  return {
    get: (name, defaultValue = null) => values[name] ?? defaultValue,
    set(name, value) {
      values[name] = value;
      saveValues?.(values);
      listeners.forEach(listener => listener.name === name && listener.onChange(value));
    },
    subscribe(name, onChange) {
      const listener = { name, onChange };
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
