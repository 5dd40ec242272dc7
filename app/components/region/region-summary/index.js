import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { IconButton } from 'components/common/icon-button';
import { Row } from 'components/common/row';
import { Text } from 'components/common/text';
import { useRegionFormatters } from 'components/region/use-region-formatters';
import { computeAreaKm2 } from 'helpers/tiles/plan-download';
import { useFormatters } from 'hooks/use-formatters';

/**
 * The ready region's date, area and size, with a Delete button that asks first. Beside a download it `isPrevious`, and
 * has no button, which would seem to belong to that download.
 */
export function RegionSummary({ region, isPrevious, onDelete }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatArea, formatSize } = useRegionFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const archiveStyles = Object.keys(region.archives);
  const date = formatDate(region.downloadedAt);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  if (isPrevious) {
    return <Row icon="check-circle" title={t('region.previous', { date })} />;
  }
  return (
    <>
      <Row
        icon="check-circle"
        title={t('region.downloadedOn', { date })}
        subtitle={`${formatArea(computeAreaKm2(region.bbox))} · ${formatSize(region.sizeBytes)}`}
        accessory={
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('region.delete')}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        {archiveStyles.length === 1 && (
          <Text variant="caption" color="secondaryText">
            {t(`region.onlyStyle.${archiveStyles[0]}`)}
          </Text>
        )}
      </Row>
      {isConfirming && (
        <ConfirmationSheet
          title={t('region.deleteTitle', { date })}
          body={t('region.deleteBody')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
