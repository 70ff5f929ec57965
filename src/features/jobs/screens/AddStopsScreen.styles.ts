import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ bar: { gap: 0, paddingTop: 0 } });
