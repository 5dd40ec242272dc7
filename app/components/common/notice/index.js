import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

const TONES = {
  info: { icon: 'information-outline', color: 'accent' },
  warning: { icon: 'alert-outline', color: 'warning' },
  danger: { icon: 'alert-octagon-outline', color: 'danger' }
};

/** A banner whose `tone` is 'info', 'warning' or 'danger'. With `onAction` its whole text area is the button. */
export function Notice({ text, tone = 'info', icon = TONES[tone].icon, actionLabel, onAction, onDismiss }) {
  const { t } = useTranslation();
  const { color } = TONES[tone];
  const content = (
    <>
      <Icon name={icon} color={color} size={22} />
      <View style={styles.texts}>
        <Text variant="caption">{text}</Text>
        {onAction && (
          <Text variant="caption" color={color} style={styles.action}>
            {actionLabel}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View role={tone === 'info' ? 'status' : 'alert'} style={[styles.notice, styles[tone]]}>
      {onAction ? (
        <Touchable meaning={actionLabel} style={styles.body} onPress={onAction}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {onDismiss && <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />}
    </View>
  );
}
