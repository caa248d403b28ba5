import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { AppText } from '../../../shared/components/AppText';
import { AppTextInput } from '../../../shared/components/AppTextInput';
import { sizes, spacing } from '../../../shared/theme';
import type { FieldUnit } from '../utils/measurements';

const VISIBLE_CHARACTER = /[^\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

/**
 * Removes only the invisible formatting characters of pasted text. A digits-only mask would turn
 * "12,5" into 125, so every visible character is left to the parser.
 */
function buildMask(text = ''): RegExp[] {
  return Array.from({ length: text.length }, () => VISIBLE_CHARACTER);
}

interface NumberInputProps {
  inputRef: RefObject<TextInput | null>;
  label: string;
  unit: FieldUnit;
  text: string;
  placeholder: string;
  /** The last input of a field takes its remaining width as a touch target. */
  isLast: boolean;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
  /** Called by the return key. */
  onNext: () => void;
}

/** An input as wide as its text, followed by its unit. */
export function NumberInput({
  inputRef,
  label,
  unit,
  text,
  placeholder,
  isLast,
  onChangeText,
  onFocus,
  onBlur,
  onNext,
}: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const maskedProps = useMaskedInputProps({ value: text, mask: buildMask, onChangeText });
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.target, isLast && styles.lastTarget]}
    >
      <View style={styles.inputBox}>
        <AppText aria-hidden variant="name" numberOfLines={1} style={styles.sizer}>
          {text || placeholder}
        </AppText>
        <AppTextInput
          {...maskedProps}
          ref={inputRef}
          aria-label={t('rig.inputLabel', { label, unit: t(`rig.unitNames.${unit}`) })}
          placeholder={placeholder}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          selectTextOnFocus
          onFocus={onFocus}
          onBlur={onBlur}
          onSubmitEditing={onNext}
          style={styles.input}
        />
      </View>
      <AppText aria-hidden color="textSecondary">
        {t(`rig.unitSymbols.${unit}`)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  lastTarget: { flexGrow: 1 },
  inputBox: { flexShrink: 1 },
  sizer: { opacity: 0, paddingRight: spacing.xs },
  input: { position: 'absolute', width: '100%', height: '100%' },
});
