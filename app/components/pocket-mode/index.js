import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { DirectionArrow } from 'components/guidance/direction-arrow';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { formatDirection } from 'helpers/guidance/bearings';
import { useFormatters } from 'hooks/use-formatters';
import { ExitSlider } from './exit-slider';
import { HoldButton } from './hold-button';
import styles from './styles';

export const TOUCH_LOCK_ICON = 'weather-night';

const COLOR = 'pocketModeText';

function IconLine({ icon, text, ...props }) {
  return (
    <View style={styles.iconLine} {...props}>
      <Icon name={icon} color={COLOR} size={20} />
      <Text variant="caption" color={COLOR} style={styles.shrinking}>
        {text}
      </Text>
    </View>
  );
}

function TargetBearing({ title, distanceM, bearingDeg, headingDeg }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const directionText = t('guidance.arrowLabel', { direction: formatDirection(bearingDeg, t) });
  return (
    <View style={styles.bearing}>
      {headingDeg !== null && (
        <View accessible role="img" aria-label={directionText}>
          <DirectionArrow testID="pocket-arrow" rotationDeg={bearingDeg - headingDeg} size={72} color={COLOR} />
        </View>
      )}
      <View style={styles.shrinking}>
        <Text variant="caption" color={COLOR} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="display" color={COLOR}>
          {formatDistance(distanceM)}
        </Text>
        {headingDeg === null && (
          <Text variant="caption" color={COLOR}>
            {directionText}
          </Text>
        )}
      </View>
    </View>
  );
}

/**
 * A black screen whose controls ignore taps and steady pressure.
 * @param {{ icon, text }[]} props.statuses
 * @param {?{ title, distanceM, bearingDeg, headingDeg }} props.bearing
 * @param {{ key, icon, text, actions?: { label, onPress }[] }[]} props.notices
 * @param {{ key, name, species, onHold }[]} props.findChoices
 */
export function PocketMode({ statuses, bearing, notices, findChoices, onExit }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View role="group" aria-label={t('pocketMode.title')} style={[styles.statuses, { marginTop: insets.top }]}>
        {statuses.map(status => (
          <IconLine key={status.icon} {...status} />
        ))}
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {bearing && <TargetBearing {...bearing} />}
        {notices.map(({ key, icon = 'alert-outline', text, actions = [] }) => (
          <View key={key} style={styles.notice}>
            <IconLine role="alert" icon={icon} text={text} />
            <View style={styles.buttons}>
              {actions.map(({ label, onPress }) => (
                <HoldButton key={label} label={label} onHold={onPress} />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      {(findChoices.length > 0 || notices.some(notice => notice.actions?.length > 0)) && (
        <Text variant="label" color={COLOR} isCentered>
          {t(findChoices.length > 0 ? 'pocketMode.sameAgainHint' : 'pocketMode.holdHint')}
        </Text>
      )}
      <View style={styles.buttons}>
        {findChoices.map(({ key, name, species, onHold }) => (
          <HoldButton key={key} label={name} onHold={onHold}>
            <View style={styles.drawing}>
              <SpeciesDrawing species={species} size={40} />
            </View>
          </HoldButton>
        ))}
      </View>
      <View style={{ marginBottom: insets.bottom }}>
        <ExitSlider label={t('pocketMode.exit')} onSlide={onExit} />
      </View>
    </View>
  );
}
