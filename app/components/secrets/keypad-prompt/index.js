import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';

/** The instruction above the keypad, or `error` in its place. */
export function KeypadPrompt({ text, error }) {
  return error ? (
    <Text role="alert" variant="strong" color="danger" isCentered>
      {error}
    </Text>
  ) : (
    <>
      <Icon name="lock-outline" color="accent" size={32} />
      <Text variant="strong" isCentered>
        {text}
      </Text>
    </>
  );
}
