import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECTION_ACCENTS } from '../../constants/theme';

/** Continues the splash screen while storage is read. */
export function LaunchScreen(): ReactNode {
  return <View style={styles.screen} />;
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: SECTION_ACCENTS.register.main } });
