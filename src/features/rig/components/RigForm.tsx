import { Children, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CheckboxRow, SwitchRow } from '../../../shared/components/ChoiceRows';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/theme';
import type { RigFormState } from '../hooks/useRigForm';
import type { MeasurementName } from '../utils/measurements';
import { findFirstInvalidField, type RigFormInput } from '../utils/rigSchema';
import { MeasurementField } from './MeasurementField';
import { OptionPicker } from './OptionPicker';
import { RigDrawing } from './RigDrawing';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={[styles.fields, hasTwoColumns && styles.row]}>
      {Children.map(children, (field) => (
        <View style={hasTwoColumns && styles.column}>{field}</View>
      ))}
    </View>
  );
}

interface RigFormProps {
  form: RigFormState;
  leading?: ReactNode;
  /** Shown above the drawing. */
  introduction?: ReactNode;
}

export function RigForm({ form, leading, introduction }: RigFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, changeUnits, focusField, submitForm } = form;
  const values = useWatch({ control }) as RigFormInput;
  const [focusedName, setFocusedName] = useState<MeasurementName | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const invalidField = findFirstInvalidField(values);
  // The disclaimer is usually off screen, so its hint takes precedence once every field is valid.
  const hintedField = invalidField === 'isDisclaimerAccepted' ? invalidField : (focusedName ?? invalidField);
  const textOptions = { context: values.isTowing ? 'towing' : undefined };

  const handleFocusChange = (name: MeasurementName, isFocused: boolean): void =>
    // The next field's focus event can precede this field's blur event.
    isFocused ? setFocusedName(name) : setFocusedName((current) => (current === name ? null : current));

  const showDisclaimer = (): void => {
    Keyboard.dismiss();
    scrollViewRef.current?.scrollToEnd();
  };
  const renderMeasurement = (name: MeasurementName, nextName?: MeasurementName): ReactElement => (
    <MeasurementField
      name={name}
      label={t(`rig.labels.${name}`, textOptions)}
      control={control}
      focusedName={focusedName}
      onFocusChange={handleFocusChange}
      onNext={() => (nextName ? focusField(nextName) : showDisclaimer())}
    />
  );
  const unitsPicker = (
    <OptionPicker
      variant="compact"
      label={t('rig.labels.units')}
      optionLabels={t('rig.unitSystems', { returnObjects: true })}
      value={values.units}
      onChange={changeUnits}
    />
  );
  const footer = (
    <>
      {hintedField && (
        <AppText variant="label" color="textSecondary" align="center">
          {t(`rig.hints.${hintedField}`, textOptions)}
        </AppText>
      )}
      <Button label={t('rig.save')} isDisabled={invalidField !== undefined} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      title={t('rig.title')}
      leading={leading}
      trailing={unitsPicker}
      footer={footer}
      scrollViewRef={scrollViewRef}
    >
      {introduction}
      <RigDrawing values={values} focusedName={focusedName} />
      <ListGroup>
        <Controller
          control={control}
          name="isTowing"
          render={({ field }) => (
            <SwitchRow
              label={t('rig.labels.isTowing')}
              description={t('rig.towingDescription')}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
      <View style={styles.fields}>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              label={t('rig.labels.name')}
              placeholder={t('rig.namePlaceholder')}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              onSubmitEditing={() => focusField('heightIn')}
            />
          )}
        />
        <FieldPair>
          {renderMeasurement('heightIn', 'lengthFt')}
          {renderMeasurement('lengthFt', 'widthIn')}
        </FieldPair>
        <FieldPair>
          {renderMeasurement('widthIn', 'weightLb')}
          {renderMeasurement('weightLb', 'rangeMi')}
        </FieldPair>
        <FieldPair>
          <Controller
            control={control}
            name="fuelType"
            render={({ field }) => (
              <OptionPicker
                variant="field"
                label={t('rig.labels.fuelType')}
                optionLabels={t('rig.fuelTypes', { returnObjects: true })}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {renderMeasurement('rangeMi')}
        </FieldPair>
      </View>
      <ListGroup>
        <ListRow
          icon="alert"
          iconColor="warning"
          label={t('common.signageTitle')}
          description={t('common.signageMessage')}
        />
        <Controller
          control={control}
          name="isDisclaimerAccepted"
          render={({ field }) => (
            <CheckboxRow
              label={t('rig.labels.isDisclaimerAccepted')}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
