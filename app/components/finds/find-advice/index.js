import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Text } from 'components/common/text';
import { Badge, BadgeRow } from 'components/species/badge';
import { SpeciesBadges } from 'components/species/species-badges';
import { describeFind } from 'helpers/finds/describe-find';
import { formatConfidence } from 'helpers/scanner/format-confidence';
import styles from './styles';

export function LookAlikeWarning({ lookAlikes }) {
  const { t, i18n } = useTranslation();
  const names = lookAlikes.map(species => species.names[i18n.language]).join(', ');
  return (
    lookAlikes.length > 0 && (
      <Text variant="caption" color="danger" style={styles.text}>
        {t(lookAlikes.length > 1 ? 'finds.deadlyLookAlikes' : 'finds.deadlyLookAlike', { names })}
      </Text>
    )
  );
}

/**
 * Shows the result of `describeFind`, zone first. `isCompact` suits a list row: it has only the warnings, without their
 * explanations.
 */
export function FindAdvice({ find, speciesById, isCompact, onOpenSpecies }) {
  const { t } = useTranslation();
  const species = speciesById[find.speciesId];
  const { zoneLevel, isGuess, statuses, hasHighestUptake, deadlyLookAlikes } = describeFind(find, speciesById);
  const zoneBadge = zoneLevel && <Badge kind={zoneLevel} label={t(`zones.statuses.${zoneLevel}`)} />;
  const guessBadge = isGuess && (
    <Badge kind="guess" label={t('finds.scannerGuess', { value: formatConfidence(find.scannerConfidence) })} />
  );

  if (isCompact) {
    return (
      <>
        <SpeciesBadges
          species={species}
          statuses={statuses.filter(status => !['edible', 'conditional'].includes(status))}
        >
          {zoneBadge}
          {guessBadge}
        </SpeciesBadges>
        <LookAlikeWarning lookAlikes={deadlyLookAlikes} />
      </>
    );
  }
  const speciesBadges = <SpeciesBadges statuses={statuses}>{guessBadge}</SpeciesBadges>;
  return (
    <View testID="find-advice">
      <View style={styles.heading}>
        <View style={styles.badges}>{zoneLevel ? <BadgeRow>{zoneBadge}</BadgeRow> : speciesBadges}</View>
        {species && <Button variant="text" label={t('species.about')} style={styles.link} onPress={onOpenSpecies} />}
      </View>
      {zoneLevel && (
        <>
          <Text variant="strong">{t(`zones.findWarnings.${zoneLevel}`)}</Text>
          {speciesBadges}
        </>
      )}
      <LookAlikeWarning lookAlikes={deadlyLookAlikes} />
      {hasHighestUptake && (
        <Text variant="caption" color="warning" style={styles.text}>
          {t('zones.uptake.highest')}
        </Text>
      )}
    </View>
  );
}
