import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { FindTotals } from 'components/finds/find-totals';
import { SpeciesTotals } from 'components/finds/species-totals';
import { MonthChart } from './month-chart';

/** The sheet is not virtualised, so it renders rows in batches. */
const ROW_BATCH_SIZE = 20;

export function FindSummarySheet({ totals, speciesTotals, monthTotals, filterLabels, speciesById, onDismiss }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  return (
    <Sheet title={t('finds.summary')} onDismiss={onDismiss}>
      <View>
        <Text color="secondaryText">{filterLabels.join(' · ') || t('finds.allTime')}</Text>
        <FindTotals totals={totals} variant="title" />
      </View>
      <MonthChart monthTotals={monthTotals} />
      {speciesTotals.slice(0, rowCount).map(row => (
        <SpeciesTotals key={row.species} totals={row} speciesById={speciesById} />
      ))}
      {rowCount < speciesTotals.length && (
        <Button variant="text" label={t('finds.showMore')} onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)} />
      )}
    </Sheet>
  );
}
