import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { spacing } from '../../../shared/theme';
import type { RigFormState } from '../hooks/useRigForm';
import {
  editMainText,
  hasInchesInput,
  MEASUREMENT_RULES,
  normalizeMeasurement,
  parseMeasurement,
  type MeasurementName,
} from '../utils/measurements';
import { NumberInput } from './NumberInput';

interface MeasurementFieldProps {
  name: MeasurementName;
  label: string;
  control: RigFormState['control'];
  focusedName: MeasurementName | null;
  onFocusChange: (name: MeasurementName, isFocused: boolean) => void;
  /** Called by the return key of the field's last input. */
  onNext: () => void;
}

export function MeasurementField({
  name,
  label,
  control,
  focusedName,
  onFocusChange,
  onNext,
}: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const mainInputRef = useRef<TextInput>(null);
  const inchesInputRef = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => mainInputRef.current);
  const input = field.value;
  const rule = MEASUREMENT_RULES[name];
  const hasInches = hasInchesInput(name, input.units);
  const isFocused = focusedName === name;
  // More typing can fix any error except a value above the maximum, so the others wait for blur.
  const isErrorVisible = !isFocused || (parseMeasurement(name, input).value ?? 0) > rule.max;

  const inputProps = {
    label,
    onFocus: (): void => onFocusChange(name, true),
    onBlur: (): void => {
      field.onChange(normalizeMeasurement(name, input));
      onFocusChange(name, false);
    },
  };
  return (
    <FieldFrame
      label={label}
      error={isErrorVisible ? fieldState.error?.message : undefined}
      isFocused={isFocused}
      onPress={() => mainInputRef.current?.focus()}
    >
      <View style={styles.inputs}>
        <NumberInput
          {...inputProps}
          inputRef={mainInputRef}
          unit={rule[input.units]}
          text={input.text}
          placeholder={t('rig.emptyValue')}
          isLast={!hasInches}
          onChangeText={(text) => field.onChange(editMainText(name, input, text))}
          onNext={hasInches ? (): void => inchesInputRef.current?.focus() : onNext}
        />
        {hasInches && (
          <NumberInput
            {...inputProps}
            inputRef={inchesInputRef}
            unit="in"
            text={input.inchesText}
            placeholder={input.text === '' ? t('rig.emptyValue') : '0'}
            isLast
            onChangeText={(inchesText) => field.onChange({ ...input, inchesText, exactValue: null })}
            onNext={onNext}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the inputs' padding, which extends their touch targets over the label.
  inputs: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.lg, marginBottom: -spacing.sm },
});
