import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow } from 'components/common/radio-row';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { LANGUAGES } from 'config/constants';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES = { ru: 'Русский', be: 'Беларуская', en: 'English' };

export function LanguageRow({ language, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(code) {
    setIsSheetOpen(false);
    onChange(code);
  }

  return (
    <>
      <Row
        icon="translate"
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        trailingIcon="chevron-right"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} isPadded={false} onDismiss={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.language')}>
            {LANGUAGES.map(code => (
              <RadioRow
                key={code}
                title={LANGUAGE_NAMES[code]}
                isSelected={code === language}
                onPress={() => selectLanguage(code)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
