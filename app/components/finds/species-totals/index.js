import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { LookAlikeWarning } from 'components/finds/find-advice';
import { FindTotals } from 'components/finds/find-totals';
import { Badge } from 'components/species/badge';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { listDeadlyLookAlikes, listWarningStatuses } from 'helpers/finds/describe-find';
import { getFindName } from 'helpers/finds/get-find-name';
import styles from './styles';

/** One element of `listSpeciesTotals`, with the warnings of its species. `accessory` stands at its right. */
export function SpeciesTotals({ totals, speciesById, accessory }) {
  const { t, i18n } = useTranslation();
  const { speciesId, findCount, guessCount } = totals;
  const species = speciesById[speciesId];
  return (
    <View testID="species-totals">
      <View style={styles.row}>
        <SpeciesDrawing species={species} size={44} />
        <View style={styles.texts}>
          <Text>
            {getFindName(
              { ...totals, scannerConfidence: guessCount === findCount ? 0 : null },
              speciesById,
              i18n.language
            )}
          </Text>
          <FindTotals totals={totals} variant="caption" color="secondaryText" />
        </View>
        {accessory}
      </View>
      <View style={styles.warnings}>
        <SpeciesBadges species={species} statuses={listWarningStatuses(species)}>
          {guessCount > 0 && <Badge kind="guess" label={t('finds.guessCount', { guessCount, findCount })} />}
        </SpeciesBadges>
        {guessCount > 0 && <LookAlikeWarning lookAlikes={listDeadlyLookAlikes(species, speciesById)} />}
      </View>
    </View>
  );
}
