import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { formatConfidence } from 'helpers/scanner/format-confidence';
import styles from './styles';

/** A scan never vouches for a mushroom: only a poisonous species gets a badge, and the selection is not green. */
export function CandidateRow({ species, confidence, isSelected, onPress }) {
  const { i18n } = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.row} onPress={onPress}>
      <SpeciesDrawing species={species} size={52} />
      <View style={styles.texts}>
        <Text variant={isSelected ? 'strong' : 'body'}>{species.names[i18n.language]}</Text>
        <Text variant="caption" color="secondaryText">
          {species.scientificName}
        </Text>
        {species.edible === 'poisonous' && <SpeciesBadges species={species} />}
      </View>
      <View style={styles.choice}>
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'text' : 'outline'} />
        <Text variant="strong">{formatConfidence(confidence)}</Text>
      </View>
    </Touchable>
  );
}
