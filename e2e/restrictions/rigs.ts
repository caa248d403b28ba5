import type { Rig } from '../../src/shared/api/types';

export const MOTORHOME: Rig = {
  heightIn: 146,
  lengthFt: 36,
  widthIn: 101,
  weightLb: 19_000,
  fuelType: 'gas',
  rangeMi: 400,
  units: 'imperial',
  isTowing: false,
};
export const CAMPER_VAN: Rig = { ...MOTORHOME, heightIn: 104, lengthFt: 19, widthIn: 79, weightLb: 8000 };
export const HEAVY_COACH: Rig = { ...MOTORHOME, heightIn: 162, lengthFt: 45, weightLb: 44_000 };
export const FIFTH_WHEEL: Rig = { ...MOTORHOME, heightIn: 158, lengthFt: 56, weightLb: 24_000, isTowing: true };
