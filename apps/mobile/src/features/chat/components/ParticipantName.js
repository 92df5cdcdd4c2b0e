import { Row, Skeleton, Text, VerifiedBadge } from '@podmoga/mobile/core/components/index.js';

/**
 * A name on one line with its verified badge. Other props go to `Text`.
 * @param {{participant: import('../hooks/useParticipant.js').Participant}} props
 * @returns {import('react').ReactNode}
 */
export function ParticipantName({ participant: { name, verified }, ...props }) {
  return (
    <Row gap="xs">
      {name ? (
        <Text variant="cardTitle" numberOfLines={1} {...props}>
          {name}
        </Text>
      ) : (
        <Skeleton width={96} height={23} />
      )}
      {verified && <VerifiedBadge />}
    </Row>
  );
}
