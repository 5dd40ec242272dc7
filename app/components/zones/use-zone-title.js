import { useTranslation } from 'react-i18next';

/** Returns the heading that names `zone`, which may be null. */
export function useZoneTitle(zone) {
  const { t, i18n } = useTranslation();
  return zone ? t('zones.titleWithName', { name: zone.name[i18n.language] }) : t('zones.title');
}
