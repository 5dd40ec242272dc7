import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { CompactZoneChip, ZoneChip } from 'components/zones/zone-chip';
import {
  dismissEntryWarning,
  openCurrentZoneSheet,
  selectCurrentZone,
  selectEntryWarningLevel,
  selectZoneStatus
} from 'redux-modules/zones';

export function ZoneChipContainer({ isCompact }) {
  const dispatch = useDispatch();
  const status = useSelector(selectZoneStatus);
  const zone = useSelector(selectCurrentZone);
  const Chip = isCompact ? CompactZoneChip : ZoneChip;
  return <Chip status={status} zone={zone} onPress={() => dispatch(openCurrentZoneSheet())} />;
}

export function ZoneEntryNoticeContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const level = useSelector(selectEntryWarningLevel);
  return (
    level && (
      <Notice
        tone="danger"
        text={t(`zones.entryWarnings.${level}`)}
        onDismiss={() => dispatch(dismissEntryWarning())}
      />
    )
  );
}
