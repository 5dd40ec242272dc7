import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { DirectionArrow } from 'components/guidance/direction-arrow';
import { getCompassPoint } from 'helpers/guidance/bearings';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** The distance left along the route, above the straight-line distance and direction to the start. */
export function DistanceReadout({ distanceM, startDistanceM, startBearingDeg, headingDeg, isCurrent }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const point = getCompassPoint(startBearingDeg);
  const startValues = {
    distance: formatDistance(startDistanceM),
    point: t(`guidance.points.${point}`),
    direction: t(`guidance.directions.${point}`)
  };
  return (
    <View style={styles.readout}>
      <Text
        testID="return-distance"
        aria-label={t('guidance.distanceLeft', { distance: formatDistance(distanceM) })}
        role="heading"
        variant="display"
        color={isCurrent ? 'text' : 'secondaryText'}
      >
        {formatDistance(distanceM)}
      </Text>
      <View accessible role="img" aria-label={t('guidance.straightLineLabel', startValues)} style={styles.start}>
        {headingDeg !== null && (
          <DirectionArrow rotationDeg={startBearingDeg - headingDeg} size={20} color="secondaryText" />
        )}
        <Text variant="caption" color="secondaryText" style={styles.startText}>
          {t('guidance.straightLine', startValues)}
        </Text>
      </View>
    </View>
  );
}
