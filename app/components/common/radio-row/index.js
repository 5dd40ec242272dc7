import { Row } from 'components/common/row';

export function RadioRow({ isSelected, ...props }) {
  return (
    <Row role="radio" aria-checked={isSelected} icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'} {...props} />
  );
}
