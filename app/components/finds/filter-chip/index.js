import { useTranslation } from 'react-i18next';
import { Icon } from 'components/common/icon';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { MapPanel } from 'components/map/map-panel';
import styles from './styles';

/** Shows on the map that a filter is on. */
export function FilterChip({ label, onFrame, onClear }) {
  const { t } = useTranslation();
  return (
    <MapPanel isRow style={styles.chip}>
      <Touchable aria-label={t('finds.frameFiltered', { filters: label })} style={styles.body} onPress={onFrame}>
        <Icon name="filter" color="onAccent" size={20} />
        <Text variant="caption" color="onAccent" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton icon="close" color="onAccent" label={t('finds.resetFilters')} onPress={onClear} />
    </MapPanel>
  );
}
