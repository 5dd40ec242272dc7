import { StyleSheet } from 'react-native';
import { radii, spacing } from 'config/theme';

export default StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radii.round } });
