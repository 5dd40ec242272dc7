import { View } from 'react-native';
import styles from './styles';

/** Fills its parent and calls `onTouch` for each touch that starts on `children`, without taking it from them. */
export function TouchObserver({ onTouch, children }) {
  function observeTouch() {
    onTouch();
    return false;
  }

  return (
    <View style={styles.observer} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}
