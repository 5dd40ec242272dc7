import { listSpeciesStatuses } from './list-species-statuses';

/** Returns the daily card as plain text. It includes edibility and the caution, because the recipient sees no badge. */
export function formatShareText(species, { t, language }) {
  return [
    t('dailyMushroom.shareHeading', { name: species.names[language], scientificName: species.scientificName }),
    species.characterLine[language],
    [
      ...listSpeciesStatuses(species).map(status => t(`species.statuses.${status}`)),
      species.shortDescription[language]
    ].join('. '),
    t('dailyMushroom.shareFooter')
  ].join('\n\n');
}
