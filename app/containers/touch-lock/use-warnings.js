import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLocationStatus } from 'redux-modules/location';
import { selectHasUnsavedChanges } from 'redux-modules/recording';

/** Returns the texts that explain a vibration or a stalled distance while the map is covered. */
export function useWarnings() {
  const { t } = useTranslation();
  const locationStatus = useSelector(selectLocationStatus);
  const hasUnsavedChanges = useSelector(selectHasUnsavedChanges);
  return [
    locationStatus !== 'good' && t(`location.notices.${locationStatus}`),
    hasUnsavedChanges && t('recording.unsaved')
  ].filter(Boolean);
}
