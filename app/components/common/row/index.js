import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import styles from './styles';

/**
 * A white list row. `leading` (or `icon`) and `trailingIcon` are part of the pressable area; `accessory` is a separate
 * control beside it. `children` go under the subtitle.
 */
export function Row({ title, subtitle, icon, leading, trailingIcon, accessory, children, ...props }) {
  const Body = props.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body style={styles.body} {...props}>
        {icon ? <Icon name={icon} color="accent" /> : leading}
        <View style={styles.texts}>
          <Text color={props.disabled ? 'secondaryText' : 'text'}>{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailingIcon && <Icon name={trailingIcon} color="secondaryText" />}
      </Body>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}
