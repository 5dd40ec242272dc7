import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { ZoneChip } from 'components/zones/zone-chip';
import {
  dismissEntryWarning,
  openCurrentZoneSheet,
  selectCurrentZone,
  selectEntryWarningLevel,
  selectZoneStatus
} from 'redux-modules/zones';

export function ZoneStatusContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectZoneStatus);
  const zone = useSelector(selectCurrentZone);
  const warningLevel = useSelector(selectEntryWarningLevel);
  return (
    <>
      <ZoneChip status={status} zone={zone} onPress={() => dispatch(openCurrentZoneSheet())} />
      {warningLevel && (
        <Notice
          tone="danger"
          text={t(`zones.entryWarnings.${warningLevel}`)}
          onDismiss={() => dispatch(dismissEntryWarning())}
        />
      )}
    </>
  );
}
