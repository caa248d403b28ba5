import { z } from 'zod';
import { t } from '../../../i18n';
import { MAX_NAME_LENGTH } from '../../../shared/api/limits';
import type { RigProfile } from '../../../shared/api/types';
import {
  describeValidRange,
  EMPTY_MEASUREMENT,
  formatMeasurement,
  MEASUREMENT_RULES,
  parseMeasurement,
  type MeasurementInput,
  type MeasurementName,
} from './measurements';

function buildMeasurementSchema(name: MeasurementName): z.ZodType<number, MeasurementInput> {
  const rule = MEASUREMENT_RULES[name];
  return z.custom<MeasurementInput>().transform((input, context) => {
    const { value, error } = parseMeasurement(name, input);
    if (error) {
      context.addIssue(t(`rig.errors.${error}`, { unit: t(`rig.unitNames.${rule[input.units]}`) }));
      return z.NEVER;
    }
    if (value < rule.min || value > rule.max) {
      context.addIssue(describeValidRange(name, input.units));
    }
    return value;
  });
}

/** The keys are in the order of the form. */
export const rigSchema = z.object({
  units: z.enum(['imperial', 'metric']),
  name: z
    .string()
    .trim()
    .min(1, t('rig.errors.nameMissing'))
    .max(MAX_NAME_LENGTH, t('rig.errors.nameTooLong', { limit: MAX_NAME_LENGTH })),
  heightIn: buildMeasurementSchema('heightIn'),
  lengthFt: buildMeasurementSchema('lengthFt'),
  widthIn: buildMeasurementSchema('widthIn'),
  weightLb: buildMeasurementSchema('weightLb'),
  fuelType: z.enum(['gas', 'diesel']),
  rangeMi: buildMeasurementSchema('rangeMi'),
  isTowing: z.boolean(),
  isDisclaimerAccepted: z.boolean().pipe(z.literal(true)),
});

export type RigFormInput = z.input<typeof rigSchema>;
export type RigFormOutput = z.output<typeof rigSchema>;
type RequiredFieldName = MeasurementName | 'name' | 'isDisclaimerAccepted';

export function findFirstInvalidField(input: RigFormInput): RequiredFieldName | undefined {
  return rigSchema.safeParse(input).error?.issues[0].path[0] as RequiredFieldName | undefined;
}

export function buildRigFormInput(rig: RigProfile | null): RigFormInput {
  const getMeasurement = (name: MeasurementName): MeasurementInput =>
    rig ? formatMeasurement(name, rig[name], rig.units) : EMPTY_MEASUREMENT;
  return {
    units: rig?.units ?? EMPTY_MEASUREMENT.units,
    name: rig?.name ?? '',
    heightIn: getMeasurement('heightIn'),
    lengthFt: getMeasurement('lengthFt'),
    widthIn: getMeasurement('widthIn'),
    weightLb: getMeasurement('weightLb'),
    fuelType: rig?.fuelType ?? 'gas',
    rangeMi: getMeasurement('rangeMi'),
    isTowing: rig?.isTowing ?? false,
    isDisclaimerAccepted: rig !== null,
  };
}
