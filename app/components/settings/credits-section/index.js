import { useTranslation } from 'react-i18next';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';

const ICONS_BY_TOPIC = {
  radiation: 'radioactive',
  map: 'map-outline',
  species: 'mushroom-outline',
  scanner: 'line-scan',
  fonts: 'format-font'
};

export function CreditsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('about.credits')}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <Row key={topic} icon={icon} title={t(`about.headings.${topic}`)} subtitle={t(`about.bodies.${topic}`)} />
      ))}
    </Section>
  );
}
