import { StyleSheet } from 'react-native';
import { spacing } from 'config/theme';

export default StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xl } });
