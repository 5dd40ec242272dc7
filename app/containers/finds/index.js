import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { IconButton } from 'components/common/icon-button';
import { Screen } from 'components/common/screen';
import { LockButtonContainer } from 'containers/lock-button';
import { SecretNoticesContainer } from 'containers/secret-notices';
import { addFindHere } from 'redux-modules/find-editor/open-editor';
import { loadFindList, selectHasFinds } from 'redux-modules/find-list';
import { enableLocation, selectIsLocationDenied } from 'redux-modules/location';
import { FindListContainer } from './find-list';

export function FindsContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasFinds = useSelector(selectHasFinds);
  const isLocationDenied = useSelector(selectIsLocationDenied);
  useLayoutEffect(() => {
    dispatch(loadFindList());
  }, [dispatch]);

  const addFind = () => dispatch(addFindHere());
  const emptyStateProps = isLocationDenied
    ? {
        body: t('finds.emptyWithoutLocation'),
        actionLabel: t('location.enable'),
        onAction: () => dispatch(enableLocation())
      }
    : { body: t('finds.emptyBody'), actionLabel: t('finds.add'), onAction: addFind };

  return (
    <Screen
      title={t('tabs.finds')}
      isScrollable={!hasFinds}
      actions={
        <>
          <LockButtonContainer />
          {hasFinds && (
            <IconButton
              icon="plus"
              color="accent"
              label={t('finds.add')}
              disabled={isLocationDenied}
              onPress={addFind}
            />
          )}
        </>
      }
    >
      {hasFinds ? (
        <FindListContainer />
      ) : (
        <>
          <SecretNoticesContainer />
          <EmptyState title={t('finds.emptyTitle')} {...emptyStateProps} />
        </>
      )}
    </Screen>
  );
}
