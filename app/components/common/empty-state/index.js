import { View } from 'react-native';
import { Button } from 'components/common/button';
import { ForestIllustration } from 'components/common/forest-illustration';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import styles from './styles';

/** An illustrated state with one action. With `icon`, a disc with that icon replaces the forest drawing. */
export function EmptyState({ icon, title, body, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.disc}>
          <Icon name={icon} color="accent" size={48} />
        </View>
      ) : (
        <ForestIllustration />
      )}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {body && (
        <Text color="secondaryText" isCentered>
          {body}
        </Text>
      )}
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}
