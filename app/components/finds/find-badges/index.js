import { SpeciesBadges } from 'components/species/species-badges';

/** The badges of a find's `species`, if it has one. A scanner's guess is no identification, so it shows only a warning. */
export function FindBadges({ species, scannerConfidence }) {
  return (
    species && (scannerConfidence === null || species.edible === 'poisonous') && <SpeciesBadges species={species} />
  );
}
