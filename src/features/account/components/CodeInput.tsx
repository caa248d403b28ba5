import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { AppTextInput } from '../../../shared/components/AppTextInput';
import { FieldError } from '../../../shared/components/FieldFrame';
import { colors, radii, sizes, spacing } from '../../../shared/theme';
import { CODE_DIGIT_COUNT } from '../utils/signInInput';

interface CodeInputProps {
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** One cell per digit, under a single transparent input that takes typing, paste and autofill. */
export function CodeInput({ code, error, onChangeText }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== undefined && styles.invalidCell,
                isFocused && index === code.length && styles.activeCell,
              ]}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          autoFocus
          caretHidden
          aria-label={t('account.signIn.code')}
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  invalidCell: { borderColor: colors.errorText },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
