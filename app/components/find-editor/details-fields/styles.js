import { StyleSheet } from 'react-native';

export default StyleSheet.create({ notes: { minHeight: 112 } });
