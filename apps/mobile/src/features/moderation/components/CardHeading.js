import { Column, Icon, Row, Text } from '@podmoga/mobile/core/components/index.js';

/**
 * The first row of a card in a moderator's list.
 * @param {{leading: import('react').ReactNode, title: string, details: string, chevron?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function CardHeading({ leading, title, details, chevron = true }) {
  return (
    <Row gap="md">
      {leading}
      <Column gap="none" flex>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" tone="secondary">
          {details}
        </Text>
      </Column>
      {chevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Row>
  );
}
