import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Chip } from 'components/common/chip';
import { RadioRow } from 'components/common/radio-row';
import { Sheet } from 'components/common/sheet';
import { MONTHS } from 'helpers/finds/find-filters';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** The sheet is not virtualised, and an import can bring thousands of custom names. */
const ROW_BATCH_SIZE = 80;

export function FilterSheet({ name, choices, selectedValue, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  return (
    <Sheet title={t(`finds.filterTitles.${name}`)} isPadded={false} onDismiss={onDismiss}>
      {[{ value: null, label: t(`finds.unfiltered.${name}`) }, ...choices.slice(0, rowCount)].map(
        ({ value, label }) => (
          <RadioRow
            key={value ?? ''}
            title={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        )
      )}
      {rowCount < choices.length && (
        <Button variant="text" label={t('finds.showMore')} onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)} />
      )}
      {name === 'period' && (
        <View style={styles.chips}>
          {MONTHS.map(month => (
            <Chip
              key={month}
              role="radio"
              aria-checked={month === selectedValue}
              label={formatMonth(month)}
              isSelected={month === selectedValue}
              onPress={() => onSelect(month)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
