import { Text } from 'components/common/text';
import { getAttribution } from 'helpers/map/get-attribution';
import styles from './styles';

/** Credits the map data on screen. `region` may be null. */
export function Attribution({ region, mapStyle }) {
  return (
    <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1} style={styles.attribution}>
      {getAttribution(region, mapStyle)}
    </Text>
  );
}
