import { fireEvent, screen } from '@testing-library/react-native';
import { SCREENS } from 'config/screens';
import { MIN_IMAGE_SIZE } from 'helpers/scanner/create-input-tensor';
import { selectActiveScreenName } from 'redux-modules/app';
import { createPhoto } from './finds';
import { pressText, runStep } from './rendered-app';
import { waitForState } from './wait-for-state';

export const createScannablePhoto = content => ({
  ...createPhoto(content),
  width: MIN_IMAGE_SIZE,
  height: MIN_IMAGE_SIZE
});

/** Opens the scanner from the open editor. */
export async function openScanner({ store }) {
  await runStep(() => void fireEvent.press(screen.getByRole('button', { name: /^Scan\b/ })));
  await waitForState(store, state => selectActiveScreenName(state) === SCREENS.scanner);
  await runStep(() => {});
}

/** Presses the open scanner's gallery button. `photos` is the picker's result, or a promise of it. */
export function scanGalleryPhotos({ deviceState }, photos) {
  deviceState.set('pickedPhotos', photos);
  return pressText('Gallery');
}
