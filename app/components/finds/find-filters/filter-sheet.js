import { useTranslation } from 'react-i18next';
import { RadioRow } from 'components/common/radio-row';
import { Sheet } from 'components/common/sheet';

export function FilterSheet({ name, choices, selectedValue, onSelect, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`finds.filterTitles.${name}`)} isPadded={false} onDismiss={onDismiss}>
      {[{ value: null, label: t(`finds.unfiltered.${name}`) }, ...choices].map(({ value, label }) => (
        <RadioRow
          key={value ?? ''}
          title={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Sheet>
  );
}
