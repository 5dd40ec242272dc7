import { useSelector } from 'react-redux';
import { SpeciesDrawing } from 'components/species/species-drawing';
import { colors, radii } from 'config/theme';
import { FindPhotoContainer } from 'containers/find-photo';
import { selectSpeciesById } from 'redux-modules/species';

/** The find's first photo or, without one, its species' drawing. */
export function FindThumbnailContainer({ preview, size }) {
  const species = useSelector(selectSpeciesById)[preview.speciesId];
  return (
    <FindPhotoContainer
      findId={preview.id}
      filePath={preview.photoPath}
      style={{ width: size, height: size, borderRadius: radii.control, backgroundColor: colors.accentSurface }}
      fallback={<SpeciesDrawing species={species} size={size} />}
    />
  );
}
