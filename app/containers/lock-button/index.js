import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { requireUnlock, selectIsLocked, selectIsProtected } from 'redux-modules/secrets';
import { lockSecrets } from 'redux-modules/secrets/session';

export function LockButtonContainer({ isFloating }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProtected = useSelector(selectIsProtected);
  const isLocked = useSelector(selectIsLocked);
  const stateProps = isLocked
    ? { icon: 'lock', label: t('secrets.unlockButton'), onPress: () => dispatch(requireUnlock()) }
    : {
        icon: 'lock-open-variant-outline',
        color: 'danger',
        label: t('secrets.lockButton'),
        onPress: () => dispatch(lockSecrets())
      };
  return isProtected && <IconButton isFloating={isFloating} {...stateProps} />;
}
