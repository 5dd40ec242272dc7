import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { SpeciesDrawing } from 'components/species/species-drawing';
import styles from './styles';

/** A tile that takes half a row. `species` is undefined for a custom name. */
export function SpeciesChoice({ name, species, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      style={[styles.tile, isSelected && styles.selected]}
      onPress={onPress}
    >
      <SpeciesDrawing species={species} size={44} />
      <Text variant="label" isCentered>
        {name}
      </Text>
    </Touchable>
  );
}
