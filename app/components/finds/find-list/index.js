import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { getLocalTimeFields } from 'helpers/dates/local-time';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

function getDayKey({ foundAt, utcOffsetMinutes }) {
  const { year, month, day } = getLocalTimeFields(foundAt, utcOffsetMinutes);
  return `${year}-${month}-${day}`;
}

const DayHeader = memo(function DayHeader({ preview }) {
  const { formatDate } = useFormatters();
  return (
    <Text role="heading" variant="strong" color="secondaryText" style={styles.day}>
      {formatDate(preview.foundAt, preview.utcOffsetMinutes)}
    </Text>
  );
});

/** The filtered finds by day, under `header` and their `totals`. `renderRow` receives a preview. */
export function FindList({
  header,
  previews,
  totals,
  renderRow,
  onEndReached,
  onResetFilters,
  onOpenSummary,
  onShowOnMap
}) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  return (
    <FlatList
      testID="find-list"
      data={previews}
      renderItem={({ item, index }) => (
        <>
          {(index === 0 || getDayKey(item) !== getDayKey(previews[index - 1])) && <DayHeader preview={item} />}
          {renderRow(item)}
        </>
      )}
      windowSize={7}
      onEndReachedThreshold={1.5}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {totals.findCount > 0 && (
            <View style={styles.totalsRow}>
              <View testID="find-totals" role="status" aria-live="polite" style={styles.totals}>
                <Text variant="strong">{t('finds.count', { count: totals.findCount })}</Text>
                {totals.weightGrams > 0 && (
                  <Text variant="caption">{t('finds.totalWeight', { weight: formatWeight(totals.weightGrams) })}</Text>
                )}
              </View>
              <Button
                variant="text"
                icon="chart-bar"
                label={t('finds.summary')}
                style={styles.summary}
                onPress={onOpenSummary}
              />
              <IconButton icon="map-outline" color="accent" label={t('finds.showAllOnMap')} onPress={onShowOnMap} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="filter-remove-outline"
          title={t('finds.noMatches')}
          actionLabel={t('finds.resetFilters')}
          onAction={onResetFilters}
        />
      }
    />
  );
}
