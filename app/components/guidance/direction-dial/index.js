import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { DirectionArrow } from 'components/guidance/direction-arrow';
import { formatDirection } from 'helpers/guidance/bearings';
import styles from './styles';

/**
 * Shows the bearing of `reading` as an arrow relative to `headingDeg`. Without a heading it shows a compass, because a
 * north-up arrow would be read as a relative one. Without a reading it shows no direction.
 */
export function DirectionDial({ reading, headingDeg }) {
  const { t } = useTranslation();
  if (!reading) {
    return (
      <View style={[styles.dial, styles.unavailable]}>
        <Icon name="crosshairs-question" color="secondaryText" size={40} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('guidance.arrowLabel', { direction: formatDirection(reading.bearingDeg, t) })}
      style={[styles.dial, reading.ground === 'offTrack' && styles.offTrack]}
    >
      {headingDeg === null ? (
        <Icon name="compass-off-outline" color="onAccent" size={40} />
      ) : (
        <DirectionArrow
          testID="return-arrow"
          rotationDeg={reading.bearingDeg - headingDeg}
          size={62}
          color="onAccent"
        />
      )}
    </View>
  );
}
