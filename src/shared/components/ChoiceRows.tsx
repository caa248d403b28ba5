import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface ChoiceRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the touch target; the switch only shows the state. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: ChoiceRowProps & { icon?: IconName }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isChecked}
            thumbColor={colors.text}
            trackColor={{ false: colors.outline, true: colors.accent }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  );
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      iconColor={isChecked ? 'accent' : 'textSecondary'}
      trailing={null}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export function RadioRow({
  isChecked,
  onSelect,
  ...rowProps
}: Omit<ChoiceRowProps, 'onChange'> & { onSelect: () => void }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      icon={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      iconColor={isChecked ? 'accent' : 'textSecondary'}
      trailing={null}
      onPress={onSelect}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
