import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from 'components/common/row';
import { SpeciesBadges } from 'components/species/species-badges';
import { SpeciesDrawing } from 'components/species/species-drawing';

export const SpeciesRow = memo(function SpeciesRow({ species, onChoose }) {
  const { i18n } = useTranslation();
  return (
    <Row
      title={species.names[i18n.language]}
      subtitle={species.scientificName}
      leading={<SpeciesDrawing species={species} size={64} />}
      onPress={() => onChoose({ speciesId: species.id, customSpeciesName: null })}
    >
      <SpeciesBadges species={species} />
    </Row>
  );
});
