import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Text, useAnnouncement } from '../components/index.js';
import { createStyles } from '../theme/index.js';

/**
 * @typedef {{label?: string, optional?: boolean, hint?: string, error?: string}} FieldProps
 */

/**
 * The label above a control, and its error or hint below.
 * @param {FieldProps & {counter?: string, style?: object, ref?: import('react').Ref<View>,
 *   children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function Field({ label, optional, hint, error, counter, style, ref, children }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  useAnnouncement(error && label ? `${label}: ${error}` : error);
  const note = error || hint;
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <Row wrap style={styles.labels}>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="secondary" tone="secondary">
              {t('form.optional')}
            </Text>
          )}
        </Row>
      ) : null}
      {children}
      {note || counter ? (
        <Row align="flex-start">
          <Text
            role={error ? 'alert' : undefined}
            variant="secondary"
            tone={error ? 'error' : 'secondary'}
            style={styles.note}
          >
            {note}
          </Text>
          {counter ? (
            <Text variant="secondary" tone="secondary">
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
  labels: { rowGap: 0 },
  note: { flex: 1 },
}));
