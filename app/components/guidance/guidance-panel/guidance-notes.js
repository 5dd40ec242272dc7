import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { BearingReadout } from 'components/guidance/bearing-readout';
import { formatDirection } from 'helpers/guidance/bearings';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

const TEXT_COLORS = { info: 'text', warning: 'warning', danger: 'onAccent' };
const TONES_BY_GROUND = { offTrack: 'danger', gap: 'warning' };

function NoteStrip({ tone, texts }) {
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.strip, styles[tone]]}>
      {texts.map(text => (
        <Text key={text} variant={tone === 'danger' ? 'caption' : 'label'} color={TEXT_COLORS[tone]} isCentered>
          {text}
        </Text>
      ))}
    </View>
  );
}

/** The strip on top of the panel: why the arrow is missing or needs care, or else the straight line to the start. */
export function GuidanceNotes({ reading, isCurrent, isDisturbed, headingDeg, hasCompass, hasDirectLine }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (!isCurrent) {
    const reason = isDisturbed ? 'disturbed' : 'stale';
    return <NoteStrip tone="warning" texts={[t(`guidance.notes.${reading ? reason : 'noFix'}`)]} />;
  }
  const { bearingDeg, directLine, ground, offsetM } = reading;
  const tone = TONES_BY_GROUND[ground];
  const texts = [
    tone && t(`guidance.notes.${ground}`, { distance: formatDistance(offsetM) }),
    headingDeg === null && t('guidance.notes.noHeading', { direction: formatDirection(bearingDeg, t) }),
    headingDeg !== null && !hasCompass && !tone && t('guidance.notes.course')
  ].filter(Boolean);
  if (texts.length > 0) {
    return <NoteStrip tone={tone ?? 'info'} texts={texts} />;
  }
  return (
    hasDirectLine &&
    directLine && (
      <View style={[styles.strip, styles.info]}>
        <BearingReadout {...directLine} headingDeg={headingDeg} textKey="guidance.directLine" variant="label" />
      </View>
    )
  );
}
