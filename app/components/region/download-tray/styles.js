import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  buttonRow: { flexDirection: 'row' },
  rowButton: { flexGrow: 1, paddingHorizontal: 0 }
});
