import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ thumbnail: { width: 60 } });
