import { useEffect, useEffectEvent } from 'react';

/**
 * @typedef {object} DateTimePicker
 * @property {boolean} isDialog Whether `Picker` opens a dialog while it is mounted and reports only the confirmed
 *   value. Otherwise it is an inline control that reports every change.
 * @property {import('react').ComponentType<{ mode: 'date' | 'time', value: Date, maximumDate?: Date, language: string,
 *   onChange: (date: Date) => void, onDismiss?: () => void }>} Picker
 */

/** @returns {DateTimePicker} */
export function createDateTimePickerAdapter({ DateTimePicker, DateTimePickerAndroid, os }) {
  function WheelPicker({ mode, value, maximumDate, language, onChange }) {
    return (
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        locale={language}
        onValueChange={(event, date) => onChange(date)}
      />
    );
  }

  /** The library's Android component resets the open dialog whenever a callback prop changes its identity. */
  function DialogPicker({ mode, value, maximumDate, onChange, onDismiss }) {
    const handleResult = useEffectEvent(date => (date ? onChange(date) : onDismiss()));
    const getOptions = useEffectEvent(() => ({ value, maximumDate, is24Hour: true }));
    useEffect(() => {
      let isMounted = true;
      const reportResult = (event, date) => isMounted && handleResult(date);
      const callbacks = { onValueChange: reportResult, onDismiss: reportResult, onError: reportResult };
      DateTimePickerAndroid.open({ mode, ...getOptions(), ...callbacks });
      return () => {
        isMounted = false;
        DateTimePickerAndroid.dismiss(mode).catch(console.error);
      };
    }, [mode]);
    return null;
  }

  return os === 'ios' ? { isDialog: false, Picker: WheelPicker } : { isDialog: true, Picker: DialogPicker };
}
