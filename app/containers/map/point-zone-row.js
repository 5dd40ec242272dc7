import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Row } from 'components/common/row';
import { ZoneBadge } from 'components/zones/zone-badge';
import { findZone } from 'helpers/zones/find-zone';
import { getZoneStatus } from 'helpers/zones/get-zone-status';
import { openMapSheet } from 'redux-modules/map';

/** The radiation level at `position`, which opens its zone's card. */
export function PointZoneRowContainer({ position, subtitle }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = getZoneStatus(position, findZone(position));
  return (
    <Row
      leading={<ZoneBadge status={status} />}
      title={t(`zones.statuses.${status}`)}
      subtitle={subtitle}
      trailingIcon="chevron-right"
      onPress={() => dispatch(openMapSheet({ type: 'zone', position }))}
    />
  );
}
