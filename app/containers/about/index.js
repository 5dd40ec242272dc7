import { useTranslation } from 'react-i18next';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { Disclaimer } from 'components/onboarding/disclaimer';
import { CreditsSection } from 'components/settings/credits-section';
import { LicencesSection } from 'components/settings/licences-section';
import { version } from '../../../package.json';

export function AboutContainer({ onClose }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} onBack={onClose}>
      <EmptyState title={t('common.appName')} body={t('about.version', { version })} />
      <Disclaimer />
      <CreditsSection />
      <LicencesSection />
    </Screen>
  );
}
