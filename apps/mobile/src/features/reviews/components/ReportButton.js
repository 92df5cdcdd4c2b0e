import { IconButton } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';

/**
 * Opens the report form for a review or for its reply.
 * @param {{targetType: string, reviewId: string, label: string}} props
 * @returns {import('react').ReactNode}
 */
export function ReportButton({ targetType, reviewId, label }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="flag-outline"
      tone="secondary"
      label={label}
      onPress={() => navigation.navigate('CreateReport', { targetType, targetId: reviewId })}
    />
  );
}
