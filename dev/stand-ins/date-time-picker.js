import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { height: 56, padding: '0 12px', font: '20px FiraSans-Regular' };

/** Like the system's wheel, it never reports an incomplete value or one after `maximumDate`. */
function InputPicker({ mode, value, maximumDate, onChange }) {
  function handleChange(event) {
    if (event.target.value) {
      const timeMs = parse(event.target.value, PATTERNS[mode], value).getTime();
      const date = new Date(mode === 'date' ? new Date(timeMs).setHours(value.getHours(), value.getMinutes()) : timeMs);
      onChange(!maximumDate || date <= maximumDate ? date : maximumDate);
    }
  }

  return (
    <input
      type={mode}
      aria-label={`System ${mode} picker`}
      defaultValue={format(value, PATTERNS[mode])}
      max={mode === 'date' && maximumDate ? format(maximumDate, PATTERNS.date) : undefined}
      style={INPUT_STYLE}
      onChange={handleChange}
    />
  );
}

export const DATE_TIME_PICKER_STAND_IN = { isDialog: false, Picker: InputPicker };
