import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon } from 'components/common/icon';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { isValidPasscode, PASSCODE_MAX_LENGTH, PASSCODE_MIN_LENGTH } from 'helpers/secrets/passcode';
import styles from './styles';

const DOT_INDEXES = Array.from({ length: PASSCODE_MAX_LENGTH }, (_, index) => index);

/** A large passcode keypad. `children` is the prompt or the error above the dots. */
export function Keypad({ isBusy, onSubmit, children }) {
  const { t } = useTranslation();
  const [passcode, setPasscode] = useState('');
  const canSubmit = !isBusy && isValidPasscode(passcode);

  function submitPasscode() {
    setPasscode('');
    onSubmit(passcode);
  }

  const renderDigitKey = digit => (
    <Touchable
      key={digit}
      isRepeatable
      disabled={isBusy}
      style={styles.key}
      onPress={() => setPasscode(digits => `${digits}${digit}`.slice(0, PASSCODE_MAX_LENGTH))}
    >
      <Text variant="headline" color={isBusy ? 'border' : 'text'}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      <View style={styles.prompt}>{children}</View>
      <View
        accessible
        role="img"
        aria-label={isBusy ? t('common.loading') : t('secrets.keypad.digitCount', { value: passcode.length })}
        style={styles.dots}
      >
        {isBusy ? (
          <ActivityIndicator size={20} aria-hidden />
        ) : (
          DOT_INDEXES.slice(0, Math.max(PASSCODE_MIN_LENGTH, passcode.length)).map(index => (
            <View key={index} style={[styles.dot, index < passcode.length && styles.filledDot]} />
          ))
        )}
      </View>
      <View style={styles.keys}>
        {[...'123456789'].map(renderDigitKey)}
        <Touchable
          aria-label={t('secrets.keypad.erase')}
          isRepeatable
          disabled={isBusy}
          style={styles.key}
          onPress={() => setPasscode(digits => digits.slice(0, -1))}
        >
          <Icon name="backspace-outline" color={isBusy ? 'border' : 'text'} size={28} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('secrets.keypad.submit')}
          disabled={!canSubmit}
          style={[styles.key, canSubmit && styles.submitKey]}
          onPress={submitPasscode}
        >
          <Icon name="check" color={canSubmit ? 'onAccent' : 'border'} size={32} />
        </Touchable>
      </View>
    </View>
  );
}
