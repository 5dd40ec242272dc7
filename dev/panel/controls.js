import { createContext, use, useCallback, useSyncExternalStore } from 'react';

export const DeviceContext = createContext(null);

/** Returns `{ deviceState, gps, platform, pressHardwareBack, app }`. */
export function useDevice() {
  return use(DeviceContext);
}

/** Returns `[value, setValue]` for one device state value. `defaultValue` must be a primitive. */
export function useDeviceValue(name, defaultValue) {
  const { deviceState } = useDevice();
  const subscribe = useCallback(onChange => deviceState.subscribe(name, onChange), [deviceState, name]);
  return [
    useSyncExternalStore(subscribe, () => deviceState.get(name, defaultValue)),
    value => deviceState.set(name, value)
  ];
}

export function PanelSection({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function DeviceCheckbox({ name, label, defaultValue = false }) {
  const [isChecked, setIsChecked] = useDeviceValue(name, defaultValue);
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={event => setIsChecked(event.target.checked)} />
      {label}
    </label>
  );
}

/** The first of `options` is the default. */
export function DeviceSelect({ name, label, options }) {
  const [value, setValue] = useDeviceValue(name, options[0]);
  return (
    <label>
      {label}
      <select value={value} onChange={event => setValue(options[event.target.selectedIndex])}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
