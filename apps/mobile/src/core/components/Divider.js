import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

/**
 * A horizontal line in the border colour.
 * @param {{style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Divider({ style }) {
  return <PaperDivider style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
