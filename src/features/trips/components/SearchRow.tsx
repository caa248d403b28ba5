import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors, getTint, radii, sizes, spacing, type ColorToken } from '../../../shared/theme';
import { splitByMatch } from '../utils/splitByMatch';

interface SearchRowProps {
  icon: IconName;
  color: ColorToken;
  name: string;
  description?: string | null;
  /** The parts of `name` that match it are bold. */
  query?: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function SearchRow({
  icon,
  color,
  name,
  description,
  query = '',
  isBusy = false,
  onPress,
}: SearchRowProps): ReactElement {
  return (
    <AppPressable
      aria-label={description ? `${name}, ${description}` : name}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
        {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} size={22} color={color} />}
      </View>
      <View style={styles.text}>
        <AppText variant="name" numberOfLines={2}>
          {splitByMatch(name, query).map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch ? styles.match : styles.remainder}>
              {text}
            </Text>
          ))}
        </AppText>
        {description ? (
          <AppText variant="label" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: spacing.sm },
  tile: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  text: { flex: 1 },
  match: { fontWeight: '700' },
  remainder: { fontWeight: '400' },
});
