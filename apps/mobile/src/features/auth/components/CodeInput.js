import { parseSignInCode, SIGN_IN_CODE } from '@podmoga/domain';
import { Row, Text } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE.LENGTH }, (_value, index) => index);

function extractDigits(text, previousValue) {
  const insertedText = text.startsWith(previousValue) ? text.slice(previousValue.length) : text;
  return parseSignInCode(insertedText) ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE.LENGTH);
}

/**
 * One box per digit, under a single invisible input that receives typing, paste and autofill.
 * @param {{value: string, onChange: (digits: string) => void, invalid: boolean}} props
 * @returns {import('react').ReactElement}
 */
export function CodeInput({ value, onChange, invalid }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden>
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.next, invalid && styles.invalid]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        aria-invalid={invalid}
        value={value}
        onChangeText={(text) => onChange(extractDigits(text, value))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  next: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
