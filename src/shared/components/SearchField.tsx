import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../api/limits';
import { colors, radii, sizes, spacing } from '../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isBusy?: boolean;
}

/** The search pill. It fills the free width of a row. */
export function SearchField({ isBusy = false, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <View style={styles.icon}>
        {isBusy ? <ActivityIndicator color={colors.accent} /> : <Icon name="magnify" color="accent" />}
      </View>
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 12,
    backgroundColor: colors.overlay,
    borderColor: colors.outline,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  icon: { width: 24 },
  input: { flex: 1, minHeight: sizes.target },
});
