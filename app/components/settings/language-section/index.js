import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow } from 'components/common/radio-row';
import { Section } from 'components/common/section';
import { LANGUAGES } from 'config/constants';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES = { ru: 'Русский', be: 'Беларуская', en: 'English' };

export function LanguageSection({ language, onChange }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.language')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map(code => (
          <RadioRow
            key={code}
            title={LANGUAGE_NAMES[code]}
            isSelected={code === language}
            onPress={() => onChange(code)}
          />
        ))}
      </View>
    </Section>
  );
}
