import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { usePlatform } from 'hooks/use-platform';

/**
 * The system's picker for the 'date' or 'time' part of `value`, a Date in the phone's time zone. It is open while
 * mounted, and calls `onConfirm(date)` or `onDismiss()`.
 */
export function DateTimeDialog({ title, mode, value, maximumDate, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation();
  const { isDialog, Picker } = usePlatform().dateTimePicker;
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = { mode, maximumDate, value: selectedDate, language: i18n.language };
  if (isDialog) {
    return <Picker {...pickerProps} onChange={onConfirm} onDismiss={onDismiss} />;
  }
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Picker {...pickerProps} onChange={setSelectedDate} />
      <Button label={t('dateTimeDialog.confirm')} onPress={() => onConfirm(selectedDate)} />
    </Sheet>
  );
}
