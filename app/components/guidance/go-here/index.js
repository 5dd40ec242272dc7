import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { BearingReadout } from 'components/guidance/bearing-readout';
import { isWarningLevel } from 'helpers/zones/zone-levels';
import styles from './styles';

/** Says that the straight line to a target enters the radiation `level`. */
export function LineLevelNotice({ level, onDismiss }) {
  const { t } = useTranslation();
  const tone = isWarningLevel(level) ? 'danger' : 'warning';
  return <Notice tone={tone} icon="radioactive" text={t(`goHere.lineLevels.${level}`)} onDismiss={onDismiss} />;
}

/** `bearing` is null without a position. `lineLevel` is null unless the line enters a higher level than the user's. */
export function GoHere({ bearing, lineLevel, disabled, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      {lineLevel && <LineLevelNotice level={lineLevel} />}
      {bearing && (
        <View style={styles.bearing}>
          <BearingReadout {...bearing} variant="strong" />
        </View>
      )}
      <Button icon="navigation-variant-outline" label={t('goHere.start')} disabled={disabled} onPress={onPress} />
    </View>
  );
}
