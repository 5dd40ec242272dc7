import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

/** A notice that it is time to go back. Each of `actions` is `{ label, onPress }`. */
export function WalkWarning({ icon, text, actions, onDismiss }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.notice}>
      <View style={styles.message}>
        <Icon name={icon} color="warning" size={22} />
        <Text variant="caption" style={styles.text}>
          {text}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} meaning={label} style={styles.action} onPress={onPress}>
            <Text variant="strong" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
        <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
      </View>
    </View>
  );
}
