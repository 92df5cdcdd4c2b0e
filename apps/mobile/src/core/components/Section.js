import { createStyles } from '../theme/index.js';
import { Button } from './Button.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/**
 * A titled part of a screen, with an optional text button beside the title.
 * @param {{title: string, description?: string, action?: {label: string, onPress: () => unknown},
 *   children?: import('react').ReactNode, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Section({ title, description, action, children, style }) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={style}>
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          {title}
        </Text>
        {action ? <Button variant="text" size="small" style={styles.action} {...action} /> : null}
      </Row>
      {description ? (
        <Text variant="secondary" tone="secondary">
          {description}
        </Text>
      ) : null}
      <Column>{children}</Column>
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
}));
