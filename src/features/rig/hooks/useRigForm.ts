import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { UnitSystem } from '../../../shared/api/types';
import { getRig, saveRig } from '../../../store/rig/rigStore';
import { convertMeasurement, MEASUREMENT_RULES, type MeasurementName } from '../utils/measurements';
import { buildRigFormInput, rigSchema, type RigFormInput, type RigFormOutput } from '../utils/rigSchema';

type Form = UseFormReturn<RigFormInput, unknown, RigFormOutput>;

export interface RigFormState {
  control: Form['control'];
  isDirty: boolean;
  isSaved: boolean;
  changeUnits: (units: UnitSystem) => void;
  focusField: (name: MeasurementName) => void;
  submitForm: () => void;
}

function saveFormOutput({ isDisclaimerAccepted, ...fields }: RigFormOutput): void {
  const savedRig = getRig();
  saveRig({
    ...fields,
    id: savedRig?.id ?? randomUUID(),
    disclaimerAcceptedAt: savedRig?.disclaimerAcceptedAt ?? new Date().toISOString(),
  });
}

/** A form for the saved rig, or an empty one before onboarding. */
export function useRigForm(): RigFormState {
  const { control, formState, getFieldState, getValues, handleSubmit, setFocus, setValue }: Form = useForm({
    resolver: zodResolver(rigSchema),
    defaultValues: buildRigFormInput(getRig()),
    mode: 'all',
  });

  const changeUnits = (units: UnitSystem): void => {
    setValue('units', units, { shouldDirty: true });
    for (const name of Object.keys(MEASUREMENT_RULES) as MeasurementName[]) {
      const input = getValues(name);
      const shouldValidate = input.text !== '' || getFieldState(name).invalid;
      setValue(name, convertMeasurement(name, input, units), { shouldDirty: true, shouldValidate });
    }
  };

  return {
    control,
    isDirty: formState.isDirty,
    isSaved: formState.isSubmitSuccessful,
    changeUnits,
    focusField: setFocus,
    submitForm: () => void handleSubmit(saveFormOutput)(),
  };
}
