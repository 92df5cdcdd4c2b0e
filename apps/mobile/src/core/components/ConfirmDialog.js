import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/index.js';
import { BaseModal } from './BaseModal.js';
import { Button } from './Button.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/**
 * @typedef {{title: string, confirmLabel: string, message?: string, cancelLabel?: string,
 *   destructive?: boolean}} ConfirmOptions
 */

/**
 * The dialog behind `useConfirm`.
 * @param {{options: ConfirmOptions, visible: boolean, onAnswer: (isConfirmed: boolean) => void,
 *   onHidden: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function ConfirmDialog({ options, visible, onAnswer, onHidden }) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel = t('cancel'), destructive } = options;
  const cancel = () => onAnswer(false);
  return (
    <BaseModal
      visible={visible}
      onClose={cancel}
      onHidden={onHidden}
      label={title}
      style={styles.frame}
    >
      <View style={styles.dialog}>
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.texts}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
        </ScrollView>
        <Column gap="sm">
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button variant="outline" label={cancelLabel} onPress={cancel} />
        </Column>
      </View>
    </BaseModal>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  frame: { alignItems: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: 20,
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm },
}));
