import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { formatConfidence } from 'helpers/scanner/format-confidence';
import styles from './styles';

/** A scan must not imply edibility: only a poisonous species gets a badge, and the selection is not green. */
export function CandidateRow({ species, confidence, deadlyLookAlikes, isSelected, onSelect, onOpenSpecies }) {
  const { t, i18n } = useTranslation();
  const getName = ({ names }) => names[i18n.language];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('scanner.aboutSpecies', { name: getName(species) })}
        style={styles.link}
        onPress={onOpenSpecies}
      >
        <View>
          <SpeciesDrawing species={species} size={52} />
          <View style={styles.linkIcon}>
            <Icon name="information-outline" color="text" size={20} />
          </View>
        </View>
      </Touchable>
      <Touchable role="radio" aria-checked={isSelected} style={styles.radio} onPress={onSelect}>
        <View style={styles.heading}>
          <View style={styles.names}>
            <Text variant={isSelected ? 'strong' : 'body'}>{getName(species)}</Text>
            <Text variant="caption" color="secondaryText">
              {species.scientificName}
            </Text>
          </View>
          <View style={styles.choice}>
            <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'text' : 'outline'} />
            <Text variant="strong">{formatConfidence(confidence)}</Text>
          </View>
        </View>
        {species.edible === 'poisonous' && <SpeciesBadges species={species} />}
        {deadlyLookAlikes.length > 0 && (
          <Text variant="caption" color="warning">
            {t(deadlyLookAlikes.length > 1 ? 'finds.deadlyLookAlikes' : 'finds.deadlyLookAlike', {
              names: deadlyLookAlikes.map(getName).join(', ')
            })}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
