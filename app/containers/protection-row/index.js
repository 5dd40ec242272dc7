import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { selectIsProtected } from 'redux-modules/secrets';

export function ProtectionRowContainer() {
  const { t } = useTranslation();
  const router = useRouter();
  const isProtected = useSelector(selectIsProtected);
  return (
    <Row
      icon="lock-outline"
      title={t('secrets.settings.protect')}
      subtitle={isProtected ? t('secrets.settings.on') : t('secrets.settings.off')}
      trailingIcon="chevron-right"
      onPress={() => router.pushScreen(SCREENS.protection)}
    />
  );
}
