import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from 'components/species/badge';
import { listSpeciesStatuses } from 'helpers/species/list-species-statuses';

/** Edibility and Red Book status, or only the given `statuses`, and the caesium uptake if that is highest. */
export function SpeciesBadges({ species, statuses = listSpeciesStatuses(species), children }) {
  const { t } = useTranslation();
  return (
    <BadgeRow>
      {children}
      {statuses.map(status => (
        <Badge key={status} kind={status} label={t(`species.statuses.${status}`)} />
      ))}
      {species?.caesiumUptake === 'highest' && <Badge kind="uptake" label={t('species.uptakeBadge')} />}
    </BadgeRow>
  );
}
