import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { DirectionDial } from 'components/guidance/direction-dial';
import { ShortestWaySwitch } from 'components/guidance/shortest-way-switch';
import { MapPanel } from 'components/map/map-panel';
import { useFormatters } from 'hooks/use-formatters';
import { GuidanceNotes } from './guidance-notes';
import styles from './styles';

/** `reading` is null without a position, and `headingDeg` while the direction that the user faces is unknown. */
export function GuidancePanel({
  title,
  endLabel,
  reading,
  isCurrent,
  isDisturbed,
  headingDeg,
  hasCompass,
  hasDirectLine,
  isShortest,
  onShortestChange,
  onEnd
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const distance = reading && formatDistance(reading.distanceM);
  return (
    <MapPanel role="region" aria-label={title}>
      <GuidanceNotes {...{ reading, isCurrent, isDisturbed, headingDeg, hasCompass, hasDirectLine }} />
      <View style={styles.main}>
        <DirectionDial reading={isCurrent ? reading : null} headingDeg={headingDeg} />
        <View style={styles.column}>
          <View style={styles.header}>
            <View style={styles.column}>
              <Text variant="label" color="secondaryText" numberOfLines={reading?.alternatives ? 1 : 2}>
                {title}
              </Text>
              {reading && (
                <Text
                  testID="return-distance"
                  aria-label={t('guidance.distanceLeft', { distance })}
                  role="heading"
                  variant="headline"
                  color={isCurrent ? 'text' : 'secondaryText'}
                  style={styles.distance}
                >
                  {distance}
                </Text>
              )}
            </View>
            <IconButton icon="close" label={endLabel} onPress={onEnd} />
          </View>
          {reading?.alternatives && (
            <ShortestWaySwitch {...reading.alternatives} value={isShortest} onChange={onShortestChange} />
          )}
        </View>
      </View>
    </MapPanel>
  );
}
