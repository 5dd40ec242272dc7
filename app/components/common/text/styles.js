import { StyleSheet } from 'react-native';
import { typography } from 'config/theme';

export default StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
