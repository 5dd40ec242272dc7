import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licences from 'assets/data/licences.json';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';

export function LicencesSection() {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState(null);
  return (
    <Section title={t('about.licences')}>
      {licences.map(entry => (
        <Row
          key={entry.name}
          title={entry.name}
          subtitle={entry.licence}
          trailingIcon="chevron-right"
          onPress={() => setOpenEntry(entry)}
        />
      ))}
      {openEntry && (
        <Sheet title={openEntry.name} onDismiss={() => setOpenEntry(null)}>
          <Text variant="caption">{openEntry.text}</Text>
        </Sheet>
      )}
    </Section>
  );
}
