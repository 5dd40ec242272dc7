import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Row } from 'components/common/row';
import styles from './styles';

export function RecipientRow({ recipient: { name, phones }, ...props }) {
  return (
    <Row
      title={name}
      subtitle={phones.map(phone => phone.number).join('\n')}
      leading={
        <View style={styles.avatar}>
          <Icon name="account" color="accent" />
        </View>
      }
      trailingIcon="chevron-right"
      {...props}
    />
  );
}
