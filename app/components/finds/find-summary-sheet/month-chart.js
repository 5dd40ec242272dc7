import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { MONTHS } from 'helpers/finds/find-filters';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** The longest bar leaves room for its count. */
const MAX_BAR_PERCENT = 70;

/** A bar for each month from the first of `monthTotals` to the last. */
export function MonthChart({ monthTotals }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const maxCount = Math.max(...monthTotals.map(totals => totals.findCount));
  const months = MONTHS.filter(month => month >= monthTotals[0]?.month && month <= monthTotals.at(-1).month);
  return (
    <View testID="month-chart" style={styles.chart}>
      {months.map(month => {
        const count = monthTotals.find(totals => totals.month === month)?.findCount ?? 0;
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonth(month)}: ${t('finds.count', { count })}`}
            style={styles.row}
          >
            <Text variant="caption" style={styles.month}>
              {formatMonth(month)}
            </Text>
            <View style={styles.barArea}>
              <View style={[styles.bar, { width: `${(MAX_BAR_PERCENT * count) / maxCount}%` }]} />
              <Text variant="caption">{count}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
