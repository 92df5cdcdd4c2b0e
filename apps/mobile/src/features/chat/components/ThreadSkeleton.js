import { Column, Row, Skeleton } from '@podmoga/mobile/core/components/index.js';
import { useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

const BUBBLES = [
  { width: 220, height: 72, justify: 'flex-start' },
  { width: 180, height: 52, justify: 'flex-end' },
  { width: 140, height: 52, justify: 'flex-start' },
  { width: 240, height: 72, justify: 'flex-end' },
];

/**
 * Message-shaped placeholders for a loading thread.
 * @returns {import('react').ReactNode}
 */
export function ThreadSkeleton() {
  const { t } = useTranslation('chat');
  const { radius } = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={t('thread.loading')} gap="sm">
      {BUBBLES.map(({ width, height, justify }) => (
        <Row key={width} justify={justify}>
          <Skeleton width={width} height={height} radius={radius.lg} />
        </Row>
      ))}
    </Column>
  );
}
