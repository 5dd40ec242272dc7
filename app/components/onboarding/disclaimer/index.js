import { useTranslation } from 'react-i18next';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';

const ICONS_BY_TOPIC = {
  species: 'mushroom-outline',
  radiation: 'radioactive',
  navigation: 'compass-outline',
  privacy: 'cellphone-lock'
};

export function Disclaimer() {
  const { t } = useTranslation();
  return (
    <Section title={t('disclaimer.title')}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <Row
          key={topic}
          icon={icon}
          title={t(`disclaimer.headings.${topic}`)}
          subtitle={t(`disclaimer.bodies.${topic}`)}
        />
      ))}
    </Section>
  );
}
