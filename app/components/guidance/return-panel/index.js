import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { DirectionDial } from 'components/guidance/direction-dial';
import { DistanceReadout } from 'components/guidance/distance-readout';
import { ShortestWaySwitch } from 'components/guidance/shortest-way-switch';
import { getCompassPoint } from 'helpers/guidance/bearings';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

function GuidanceBanner({ guidance, headingDeg, hasCompass }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (guidance.isOffRoute) {
    return (
      <View role="alert" style={[styles.banner, styles.offRouteBanner]}>
        <Text variant="strong" color="onAccent" isCentered>
          {t('guidance.notes.offRoute', { distance: formatDistance(guidance.offsetM) })}
        </Text>
      </View>
    );
  }
  const direction = t(`guidance.directions.${getCompassPoint(guidance.bearingDeg)}`);
  return (
    !hasCompass && (
      <View style={styles.banner}>
        <Text variant="caption" isCentered>
          {t(headingDeg === null ? 'guidance.notes.noHeading' : 'guidance.notes.course', { direction })}
        </Text>
      </View>
    )
  );
}

/** `guidance` is null before the first fix, and `headingDeg` is null while the direction that the user faces is unknown. */
export function ReturnPanel({ guidance, isCurrent, headingDeg, hasCompass, isShortest, onShortestChange, onEnd }) {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={t('guidance.title')} style={styles.panel}>
      {isCurrent && <GuidanceBanner guidance={guidance} headingDeg={headingDeg} hasCompass={hasCompass} />}
      <View style={styles.main}>
        <DirectionDial
          bearingDeg={isCurrent ? guidance.bearingDeg : null}
          headingDeg={headingDeg}
          isOffRoute={guidance?.isOffRoute}
        />
        {guidance ? (
          <DistanceReadout
            distanceM={isShortest ? guidance.shortestDistanceM : guidance.fullDistanceM}
            startDistanceM={guidance.startDistanceM}
            startBearingDeg={guidance.startBearingDeg}
            headingDeg={headingDeg}
            isCurrent={isCurrent}
          />
        ) : (
          <Text variant="title" style={styles.text}>
            {t('guidance.title')}
          </Text>
        )}
      </View>
      <View style={styles.footer}>
        {isCurrent ? (
          <ShortestWaySwitch
            shortestDistanceM={guidance.shortestDistanceM}
            fullDistanceM={guidance.fullDistanceM}
            value={isShortest}
            onChange={onShortestChange}
          />
        ) : (
          <Text role="status" variant="caption" color="warning" style={styles.text}>
            {t(guidance ? 'guidance.notes.stale' : 'guidance.notes.noFix')}
          </Text>
        )}
        <IconButton icon="close" label={t('guidance.end')} onPress={onEnd} />
      </View>
    </View>
  );
}
