import { KeyboardAvoidingView, Platform } from 'react-native';

/** Keeps its children above the keyboard. On Android, react-native-navigation already applies that inset. */
export function KeyboardInsetView(props) {
  return <KeyboardAvoidingView behavior={Platform.OS === 'ios' ? 'padding' : undefined} {...props} />;
}
