import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

/**
 * A transient message with up to two `actions`, each `{ label, onPress }`. Without any, touches pass through it.
 * `placement` is 'top' or 'bottom' of the screen, or 'inline' where a layout has a slot for it.
 */
export function Toast({ text, actions, placement }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.toast,
        actions.length === 0 && styles.passive,
        placement !== 'inline' && [
          styles.floating,
          styles[placement],
          { marginTop: insets.top, marginBottom: insets.bottom }
        ]
      ]}
    >
      <View role="alert" aria-live="polite" style={styles.text}>
        <Text color="surface">{text}</Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} meaning={`${label} ${text}`} style={styles.action} onPress={onPress}>
              <Text variant="strong" color="accentOnDark">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}
