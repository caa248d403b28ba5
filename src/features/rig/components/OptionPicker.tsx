import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { AppText } from '../../../shared/components/AppText';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, sizes, spacing } from '../../../shared/theme';

const NO_PLACEHOLDER = {};

interface OptionPickerProps<Value extends string> {
  /** A `compact` picker shows its value without the label. */
  variant: 'field' | 'compact';
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker, covered by a themed face that passes touches through. */
export function OptionPicker<Value extends string>({
  variant,
  label,
  optionLabels,
  value,
  onChange,
}: OptionPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const items = (Object.keys(optionLabels) as Value[]).map((option) => ({
    value: option,
    label: optionLabels[option],
  }));
  const selection = (
    <View style={[styles.selection, variant === 'compact' && styles.compact]}>
      <AppText variant={variant === 'field' ? 'name' : 'bodyStrong'}>{optionLabels[value]}</AppText>
      <Icon name="chevron-down" size={22} color="textSecondary" />
    </View>
  );
  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <PickerSelect
          darkTheme
          fixAndroidTouchableBug
          doneText={t('rig.done')}
          items={items}
          placeholder={NO_PLACEHOLDER}
          value={value}
          onValueChange={(option: Value) => onChange(option)}
          style={{ viewContainer: styles.fill, headlessAndroidContainer: styles.fill }}
          pickerProps={{ accessibilityLabel: label, style: styles.picker, itemStyle: styles.item }}
          touchableWrapperProps={{
            // TouchableOpacity does not forward `role`.
            accessibilityRole: 'button',
            'aria-label': t('rig.pickerLabel', { label, value: optionLabels[value] }),
            style: styles.fill,
          }}
        >
          <View />
        </PickerSelect>
      </View>
      <View aria-hidden style={styles.face}>
        {variant === 'field' ? <FieldFrame label={label}>{selection}</FieldFrame> : selection}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.control, overflow: 'hidden' },
  fill: { flex: 1 },
  picker: { width: '100%', height: '100%', backgroundColor: 'transparent', borderWidth: 0 },
  item: { color: colors.text },
  face: { pointerEvents: 'none' },
  selection: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
  compact: {
    minHeight: sizes.target,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
});
