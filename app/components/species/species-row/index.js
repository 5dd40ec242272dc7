import { useTranslation } from 'react-i18next';
import { Row } from 'components/common/row';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';

/** Without `species`, pass a `title`. */
export function SpeciesRow({ species, ...rowProps }) {
  const { i18n } = useTranslation();
  return (
    <Row
      title={species?.names[i18n.language]}
      subtitle={species?.scientificName}
      leading={<SpeciesDrawing species={species} size={56} />}
      {...rowProps}
    >
      {species && <SpeciesBadges species={species} />}
    </Row>
  );
}
