import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { MAX_NAME_LENGTH } from '../../../shared/api/limits';
import type { Trip } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { AppTextInput } from '../../../shared/components/AppTextInput';
import { Icon } from '../../../shared/components/Icon';
import { colors, radii, sizes, spacing } from '../../../shared/theme';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { updateTrip } from '../../../store/trips/tripStore';

/** Saves on every keystroke, so that leaving the screen loses nothing. */
export function TripTitleField({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  /** The untrimmed text while the input has focus. */
  const [draftText, setDraftText] = useState<string | null>(null);
  const isFocused = draftText !== null;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.pill, isFocused && styles.focusedPill]}
    >
      <View style={styles.inputBox}>
        <AppTextInput
          ref={inputRef}
          aria-label={t('trips.editor.titleLabel')}
          value={draftText ?? trip.title}
          placeholder={getTripTitle({ ...trip, title: '' })}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onFocus={() => setDraftText(trip.title)}
          onBlur={() => setDraftText(null)}
          onChangeText={(text) => {
            setDraftText(text);
            updateTrip(trip.id, (currentTrip) => ({ ...currentTrip, title: text.trim() }));
          }}
          style={styles.input}
        />
        {/* An input clips a long title without an ellipsis, so a label covers it. */}
        {!isFocused && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.label]}>
            <AppText variant="name" numberOfLines={1}>
              {getTripTitle(trip)}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="pencil-outline" size={20} color={isFocused ? 'accent' : 'textSecondary'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.onAccent,
    borderColor: colors.divider,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  focusedPill: { borderColor: colors.accent },
  inputBox: { flex: 1, marginRight: spacing.sm },
  input: { minHeight: sizes.target - 2 },
  label: { justifyContent: 'center', marginVertical: 2, backgroundColor: colors.onAccent, pointerEvents: 'none' },
});
