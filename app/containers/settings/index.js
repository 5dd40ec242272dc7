import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { SwitchRow } from 'components/common/switch-row';
import { LanguageRow } from 'components/settings/language-row';
import { StopDurationRow } from 'components/settings/stop-duration-row';
import { SCREENS } from 'config/screens';
import { DailyMushroomContainer } from 'containers/daily-mushroom';
import { ProtectionRowContainer } from 'containers/protection-row';
import { TransferSectionContainer } from 'containers/transfer';
import { useRouter } from 'hooks/use-router';
import { selectReadyRegion } from 'redux-modules/region';
import { selectAreZonesVisible, selectLanguage, selectStopMinutes, updateSetting } from 'redux-modules/settings';

export function SettingsContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const language = useSelector(selectLanguage);
  const stopMinutes = useSelector(selectStopMinutes);
  const areZonesVisible = useSelector(selectAreZonesVisible);
  const readyRegion = useSelector(selectReadyRegion);
  return (
    <Screen title={t('tabs.settings')}>
      <Section>
        <LanguageRow language={language} onChange={value => dispatch(updateSetting('language', value))} />
        <ProtectionRowContainer />
      </Section>
      <Section title={t('settings.mapAndTracks')}>
        <Row
          icon="download-outline"
          title={t('settings.offlineMap')}
          subtitle={t(readyRegion ? 'settings.offlineMapReady' : 'settings.offlineMapMissing')}
          trailingIcon="chevron-right"
          onPress={() => router.pushScreen(SCREENS.offlineRegion)}
        />
        <SwitchRow
          icon="radioactive"
          title={t('settings.radiationLayer')}
          subtitle={t('settings.radiationLayerHint')}
          value={areZonesVisible}
          onChange={value => dispatch(updateSetting('zonesVisible', value))}
        />
        <StopDurationRow stopMinutes={stopMinutes} onChange={value => dispatch(updateSetting('stopMinutes', value))} />
      </Section>
      <TransferSectionContainer />
      <DailyMushroomContainer />
      <Section>
        <Row
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.summary')}
          trailingIcon="chevron-right"
          onPress={() => router.pushScreen(SCREENS.about)}
        />
      </Section>
    </Screen>
  );
}
