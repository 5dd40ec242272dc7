import { StyleSheet } from 'react-native';

export default StyleSheet.create({ content: { flexGrow: 1 } });
