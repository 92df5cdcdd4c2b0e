import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../theme/index.js';
import { Card } from './Card.js';
import { Column, Row } from './Layout.js';

/**
 * A grey block in place of content that is loading.
 * @param {{width?: number | string, height?: number, radius?: number, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}

function SkeletonSummary({ imageSize, imageRadius }) {
  return (
    <Row gap="md">
      <Skeleton width={imageSize} height={imageSize} radius={imageRadius} />
      <Column flex>
        <Skeleton width="55%" height={16} />
        <Skeleton width="85%" />
      </Column>
    </Row>
  );
}

function SkeletonItem({ variant }) {
  if (variant === 'row') {
    return <SkeletonSummary imageSize={52} imageRadius={26} />;
  }
  return (
    <Card>
      <SkeletonSummary imageSize={72} imageRadius={14} />
      <Row>
        <Skeleton width="30%" height={26} />
        <Skeleton width="25%" height={26} />
        <Skeleton width="20%" height={26} />
      </Row>
    </Card>
  );
}

function LoadingColumn(props) {
  const { t } = useTranslation('ui');
  return <Column accessible role="progressbar" aria-label={t('loading')} {...props} />;
}

/**
 * A placeholder for a screen that shows or edits one item, announced as loading.
 * @returns {import('react').ReactNode}
 */
export function SkeletonPage() {
  const { radius } = useTheme();
  return (
    <LoadingColumn gap="xl">
      <SkeletonSummary imageSize={88} imageRadius={radius.lg} />
      <Skeleton height={72} radius={radius.md} />
      <Column>
        <Skeleton width="40%" height={20} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="70%" />
      </Column>
      <Skeleton height={140} radius={radius.md} />
    </LoadingColumn>
  );
}

/**
 * Placeholder cards or rows, announced as loading.
 * @param {{count?: number, variant?: 'card' | 'row', style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function SkeletonList({ count = 4, variant = 'card', style }) {
  return (
    <LoadingColumn gap={variant === 'row' ? 'xl' : 'md'} style={style}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ opacity: 1 - (index / count) * 0.8 }}>
          <SkeletonItem variant={variant} />
        </View>
      ))}
    </LoadingColumn>
  );
}
