import { Row } from 'components/common/row';
import { FindDetails } from 'components/finds/find-details';

export function FindRow({ preview, name, thumbnail, onPress }) {
  return (
    <Row testID="find-row" title={name} leading={thumbnail} onPress={onPress}>
      <FindDetails preview={preview} isCompact />
    </Row>
  );
}
