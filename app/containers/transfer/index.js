import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { Section } from 'components/common/section';
import { SCREENS } from 'config/screens';
import { useJournalQuery } from 'containers/use-journal-query';
import { useFormatters } from 'hooks/use-formatters';
import { useRouter } from 'hooks/use-router';
import { useScreen } from 'hooks/use-screen';
import { countNewerFinds, selectLastBackup } from 'redux-modules/transfer/backup';

function useBackupStatusText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isVisible } = useScreen();
  const lastBackup = useSelector(selectLastBackup);
  // The count scans the finds, so it is not repeated for each save while Settings is out of sight.
  const count = useJournalQuery(countNewerFinds, isVisible && lastBackup);
  if (!lastBackup) {
    return t('transfer.backup.never');
  }
  const dateText = t('transfer.backup.lastDate', { date: formatDate(lastBackup.createdAt) });
  return `${dateText}\n${count > 0 ? t('transfer.backup.newerFinds', { count }) : t('transfer.backup.noNewerFinds')}`;
}

/** The section of Settings that leads to the four transfer screens. */
export function TransferSectionContainer() {
  const { t } = useTranslation();
  const router = useRouter();
  const rows = [
    {
      name: 'backup',
      icon: 'content-save-outline',
      title: t('transfer.backup.title'),
      subtitle: useBackupStatusText()
    },
    { name: 'restore', icon: 'backup-restore', title: t('transfer.restore.action') },
    {
      name: 'import',
      icon: 'file-import-outline',
      title: t('transfer.import.title'),
      subtitle: t('transfer.import.hint')
    },
    {
      name: 'export',
      icon: 'file-export-outline',
      title: t('transfer.export.title'),
      subtitle: t('transfer.export.hint')
    }
  ];
  return (
    <Section title={t('transfer.section')}>
      {rows.map(({ name, ...props }) => (
        <Row key={name} {...props} trailingIcon="chevron-right" onPress={() => router.pushScreen(SCREENS[name])} />
      ))}
    </Section>
  );
}
