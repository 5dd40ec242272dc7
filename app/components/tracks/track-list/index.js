import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from 'components/common/empty-state';
import { LoadingState } from 'components/common/loading-state';
import { Screen } from 'components/common/screen';
import { DeleteTrackSheet } from 'components/tracks/delete-track-sheet';
import { TrackRow } from 'components/tracks/track-row';
import styles from './styles';

/** `tracks` is null while loading. */
export function TrackList({ tracks, hasActiveTrack, onOpen, onDelete, onEndReached, onRecord }) {
  const { t } = useTranslation();
  const [deletionTrackId, setDeletionTrackId] = useState(null);
  // Looked up in `tracks`, so that the sheet closes when its track becomes hidden.
  const deletionTrack = tracks?.find(track => track.id === deletionTrackId);

  function confirmDeletion() {
    setDeletionTrackId(null);
    onDelete(deletionTrackId);
  }

  const emptyState = (
    <EmptyState
      title={t('tracks.emptyTitle')}
      body={t(hasActiveTrack ? 'tracks.emptyActiveBody' : 'tracks.emptyBody')}
      actionLabel={t(hasActiveTrack ? 'tracks.showMap' : 'tracks.record')}
      onAction={onRecord}
    />
  );

  return (
    <Screen title={t('tabs.tracks')} isScrollable={false}>
      <FlatList
        data={tracks}
        contentContainerStyle={styles.content}
        ListEmptyComponent={tracks ? emptyState : <LoadingState />}
        renderItem={({ item }) => (
          <TrackRow track={item} onOpen={() => onOpen(item.id)} onDelete={() => setDeletionTrackId(item.id)} />
        )}
        onEndReached={onEndReached}
      />
      {deletionTrack && (
        <DeleteTrackSheet
          name={deletionTrack.name}
          onConfirm={confirmDeletion}
          onCancel={() => setDeletionTrackId(null)}
        />
      )}
    </Screen>
  );
}
