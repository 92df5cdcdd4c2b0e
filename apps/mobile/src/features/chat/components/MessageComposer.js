import {
  Column,
  IconButton,
  Row,
  Text,
  useAnnouncement,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles, useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useMessageDraft } from '../hooks/useMessageDraft.js';
import { RateLimitNotice } from './RateLimitNotice.js';

/**
 * The growing message field with its send button.
 * @param {{conversationId: string, onSend: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function MessageComposer({ conversationId, onSend }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { text, setText, excessLength, canSend, sendDraft } = useMessageDraft(conversationId);
  const lengthError = excessLength > 0 && t('composer.tooLong', { count: excessLength });
  useAnnouncement(lengthError);

  function sendMessage() {
    sendDraft();
    onSend();
  }

  return (
    <Column gap="sm">
      <RateLimitNotice />
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          style={[styles.input, lengthError && styles.invalid]}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('common:action.send')}
          disabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
      {lengthError && (
        <Text role="alert" variant="secondary" tone="error">
          {lengthError}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.error },
}));
