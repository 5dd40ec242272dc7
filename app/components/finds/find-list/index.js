import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from 'components/common/empty-state';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** The filtered finds under `header` and their `totals`. `renderItem` is FlatList's, with a preview as the item. */
export function FindList({ header, previews, totals, renderItem, onEndReached, onResetFilters }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  return (
    <FlatList
      testID="find-list"
      data={previews}
      renderItem={renderItem}
      windowSize={7}
      onEndReachedThreshold={1.5}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          {totals.findCount > 0 && (
            <View testID="find-totals" role="status" aria-live="polite" style={styles.totals}>
              <Text variant="strong">{t('finds.count', { count: totals.findCount })}</Text>
              {totals.weightGrams > 0 && (
                <Text variant="strong">{t('finds.totalWeight', { weight: formatWeight(totals.weightGrams) })}</Text>
              )}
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
