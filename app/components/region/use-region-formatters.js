import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from 'helpers/tiles/plan-download';

/** Both formatters round up, so that a value over a limit is never displayed as equal to it. */
export function useRegionFormatters() {
  const { t } = useTranslation();
  return {
    formatArea: areaKm2 => t('region.squareKilometres', { value: Math.ceil(areaKm2) }),
    formatSize: sizeBytes => t('region.megabytes', { value: Math.ceil(sizeBytes / BYTES_PER_MEGABYTE) })
  };
}
