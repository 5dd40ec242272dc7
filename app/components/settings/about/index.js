import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licences from 'assets/data/licences.json';
import { EmptyState } from 'components/common/empty-state';
import { Row } from 'components/common/row';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { Disclaimer } from 'components/onboarding/disclaimer';

const ICONS_BY_TOPIC = {
  radiation: 'radioactive',
  map: 'map-outline',
  species: 'mushroom-outline',
  scanner: 'line-scan',
  fonts: 'format-font'
};

/** A row whose `children` appear below it when it is pressed. */
function ExpandableRow({ children, ...props }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row
        {...props}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}

/** A row that opens its `text` in a sheet. */
function TextRow({ text, ...props }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row {...props} trailingIcon="chevron-right" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={props.title} onDismiss={() => setIsSheetOpen(false)}>
          <Text>{text}</Text>
        </Sheet>
      )}
    </>
  );
}

export function About({ version, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')} onBack={onBack}>
      <EmptyState title={t('common.appName')} body={t('about.version', { version })} />
      <ExpandableRow icon="alert-outline" title={t('about.disclaimer')}>
        <Disclaimer />
      </ExpandableRow>
      <Section title={t('about.credits')}>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <TextRow key={topic} icon={icon} title={t(`about.headings.${topic}`)} text={t(`about.bodies.${topic}`)} />
        ))}
      </Section>
      <Section>
        <ExpandableRow icon="license" title={t('about.licences')}>
          {licences.map(({ name, licence, text }) => (
            <TextRow key={name} title={name} subtitle={licence} text={text} />
          ))}
        </ExpandableRow>
      </Section>
    </Screen>
  );
}
