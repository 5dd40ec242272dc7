import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { DirectionArrow } from 'components/guidance/direction-arrow';
import { typography } from 'config/theme';
import { formatDirection } from 'helpers/guidance/bearings';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/**
 * A straight-line distance and its compass direction, after an arrow when `headingDeg` is known.
 * With `isCompact`, the arrow replaces the name of the direction.
 */
export function BearingReadout({
  distanceM,
  bearingDeg,
  headingDeg,
  textKey = 'guidance.bearing',
  variant = 'caption',
  color = 'text',
  isCompact
}) {
  const { t } = useTranslation();
  const distance = useFormatters().formatDistance(distanceM);
  const text = t(textKey, { distance, direction: formatDirection(bearingDeg, t) });
  const hasArrow = headingDeg !== null;
  return (
    <View accessible role="img" aria-label={text} style={styles.readout}>
      {hasArrow && (
        <DirectionArrow rotationDeg={bearingDeg - headingDeg} size={typography[variant].lineHeight} color={color} />
      )}
      <Text variant={variant} color={color} style={styles.text}>
        {isCompact && hasArrow ? distance : text}
      </Text>
    </View>
  );
}
