import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { Notice } from 'components/common/notice';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { Stack } from 'components/common/stack';
import { LocationTextField } from 'components/map/location-text-field';
import { GoHereContainer } from 'containers/guidance/go-here';
import { findSwappedPosition } from 'helpers/geo/find-swapped-position';
import { formatCoordinates } from 'helpers/geo/format-coordinates';
import { parseLocationText } from 'helpers/geo/parse-location-text';
import { usePlatform } from 'hooks/use-platform';
import { addFind } from 'redux-modules/find-editor/open-editor';
import { showSheetPosition } from 'redux-modules/map';
import { PointZoneRowContainer } from './point-zone-row';

/** "Go to coordinates". `sharedText` comes from another app, and is only shown until the user presses an action. */
export function CoordinatesSheetContainer({ sharedText = '', onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clipboard } = usePlatform();
  // Text that is still being typed is not complete, and gets no error.
  const [input, setInput] = useState({ text: sharedText, isComplete: sharedText !== '' });
  const { text, isComplete } = input;
  const { value, error } = useMemo(() => parseLocationText(text), [text]);
  const swappedPosition = value && findSwappedPosition(value);
  const position = swappedPosition ? undefined : value;

  useEffect(() => {
    dispatch(showSheetPosition(position));
  }, [dispatch, position]);

  function submitText(completeText) {
    Keyboard.dismiss();
    setInput({ text: completeText, isComplete: true });
  }

  function changeText(nextText) {
    const isPasted = Math.abs(nextText.length - text.length) > 1 && nextText !== '';
    return isPasted ? submitText(nextText) : setInput({ text: nextText, isComplete: false });
  }

  function openEditor() {
    onDismiss();
    dispatch(addFind(position));
  }

  // Above an open keyboard, a tray would leave no room for the field.
  const goHere = position && <GoHereContainer target={position} />;

  return (
    <Sheet
      title={t('coordinates.sheetTitle')}
      isPadded={false}
      previewRatio={0.15}
      tray={isComplete && goHere}
      onDismiss={onDismiss}
    >
      <LocationTextField
        value={text}
        error={isComplete && error && t(`coordinates.errors.${error}`)}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
        onPaste={async () => submitText(await clipboard.readText())}
      />
      {swappedPosition && (
        <Stack isPadded>
          <Notice
            tone="warning"
            icon="swap-horizontal"
            text={t('coordinates.swapped')}
            actionLabel={t('coordinates.swap')}
            onAction={() => submitText(formatCoordinates(swappedPosition))}
          />
        </Stack>
      )}
      {position && (
        <>
          <PointZoneRowContainer position={position} subtitle={formatCoordinates(position)} />
          {!isComplete && <Stack isPadded>{goHere}</Stack>}
          <Row icon="basket-plus-outline" title={t('pointSheet.addFind')} onPress={openEditor} />
        </>
      )}
    </Sheet>
  );
}
