import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';
import { useTrackDuration } from 'hooks/use-track-duration';
import { HoldButton } from './hold-button';
import styles from './styles';

export const TOUCH_LOCK_ICON = 'weather-night';

/** A black screen that reacts only to a long press on its one button. `warnings` are strings. */
export function PocketMode({ track, warnings, onExit }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const insets = useSafeAreaInsets();
  const durationSec = useTrackDuration(track);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.content}>
        <Text role="heading" color="pocketModeText" isCentered>
          {t('pocketMode.title')}
        </Text>
        <Text variant="display" color="pocketModeText" isCentered style={styles.number}>
          {formatDuration(durationSec)}
        </Text>
        <Text variant="display" color="pocketModeText" isCentered style={styles.number}>
          {formatDistance(track.distanceM)}
        </Text>
        {warnings.map(warning => (
          <View key={warning} role="alert" style={styles.warning}>
            <Icon name="alert-outline" color="pocketModeText" />
            <Text variant="caption" color="pocketModeText" style={styles.warningText}>
              {warning}
            </Text>
          </View>
        ))}
      </View>
      <HoldButton label={t('pocketMode.exit')} onHold={onExit} />
    </View>
  );
}
