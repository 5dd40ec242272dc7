import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getFindName } from 'helpers/finds/get-find-name';
import { formatCoordinates } from 'helpers/geo/format-coordinates';
import { isStartTarget, selectGuidanceTarget } from 'redux-modules/guidance';
import { selectSpeciesById } from 'redux-modules/species';

/** Returns the name of the guidance target, or null without one. A hidden target is not named. */
export function useTargetTitle() {
  const { t, i18n } = useTranslation();
  const target = useSelector(selectGuidanceTarget);
  const speciesById = useSelector(selectSpeciesById);
  if (!target) {
    return null;
  }
  const { type, details, position } = target;
  if (isStartTarget(type)) {
    return details?.name ? t('guidance.targets.namedStart', { name: details.name }) : t('guidance.targets.start');
  }
  if (!details) {
    return t('guidance.targets.hidden');
  }
  if (type === 'find') {
    return getFindName(details, speciesById, i18n.language);
  }
  return type === 'waypoint' ? t(`guidance.targets.${details.kind}`) : formatCoordinates(position);
}
