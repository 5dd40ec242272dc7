import { Button } from 'components/common/button';
import { useAsyncAction } from 'hooks/use-async-action';
import { usePlatform } from 'hooks/use-platform';

/** Opens the system's file dialog, and calls `onPick(file)` unless it is cancelled. */
export function FileButton({ label, onPick, onError }) {
  const { fileDialogs } = usePlatform();
  const [runAction, isBusy] = useAsyncAction(onError);

  async function pickFile() {
    const file = await fileDialogs.pickFile();
    if (file) {
      onPick(file);
    }
  }

  return <Button label={label} isBusy={isBusy} onPress={() => runAction(pickFile)} />;
}
