import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from 'components/common/chip';
import { Text } from 'components/common/text';
import { FILTER_NAMES } from 'helpers/finds/find-filters';
import styles from './styles';

/** One chip for each filter, and a switch for the period around today. `labels` names the filters that are on. */
export function FindFilters({ labels, isAroundToday, onOpenFilter, onToggleAroundToday }) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {FILTER_NAMES.map(name => {
        const title = t(`finds.filterNames.${name}`);
        const label = name === 'period' && isAroundToday ? null : labels[name];
        return (
          <Chip
            key={name}
            label={label ?? title}
            aria-label={label ? `${title}: ${label}` : title}
            icon="menu-down"
            isSelected={Boolean(label)}
            onPress={() => onOpenFilter(name)}
          />
        );
      })}
      <Chip
        role="checkbox"
        aria-checked={isAroundToday}
        label={t('finds.aroundToday')}
        icon={isAroundToday ? 'close' : 'calendar-sync-outline'}
        isSelected={isAroundToday}
        onPress={onToggleAroundToday}
      />
      {isAroundToday && (
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {t('finds.aroundTodayHint')}
        </Text>
      )}
    </View>
  );
}
