import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';

export function PhoneChoiceSheet({ recipient, onChoose, onDismiss }) {
  return (
    <Sheet title={recipient.name} isPadded={false} onDismiss={onDismiss}>
      {recipient.phones.map(({ label, number, phoneNumber }) => (
        <Row
          key={phoneNumber}
          icon="phone-outline"
          title={number}
          subtitle={label}
          trailingIcon="chevron-right"
          onPress={() => onChoose(phoneNumber)}
        />
      ))}
    </Sheet>
  );
}
