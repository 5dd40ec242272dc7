import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { DirectionArrow } from 'components/guidance/direction-arrow';
import { getCompassPoint } from 'helpers/guidance/bearings';
import styles from './styles';

/**
 * Shows `bearingDeg` as an arrow relative to `headingDeg`. Without a heading it names the compass point, because a
 * north-up arrow would be read as a relative one. Without a bearing it shows no direction.
 */
export function DirectionDial({ bearingDeg, headingDeg, isOffRoute }) {
  const { t } = useTranslation();
  if (bearingDeg === null) {
    return (
      <View style={[styles.dial, styles.unavailable]}>
        <Icon name="crosshairs-question" color="secondaryText" size={44} />
      </View>
    );
  }
  const point = getCompassPoint(bearingDeg);
  return (
    <View
      accessible
      role="img"
      aria-label={t('guidance.arrowLabel', { direction: t(`guidance.directions.${point}`) })}
      style={[styles.dial, isOffRoute && styles.offRoute]}
    >
      {headingDeg === null ? (
        <>
          <Icon name="compass-outline" color="onAccent" />
          <Text variant="title" color="onAccent">
            {t(`guidance.points.${point}`)}
          </Text>
        </>
      ) : (
        <DirectionArrow testID="return-arrow" rotationDeg={bearingDeg - headingDeg} size={72} color="onAccent" />
      )}
    </View>
  );
}
