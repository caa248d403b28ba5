export const METERS_PER_MILE = 1609.344;
export const KILOMETERS_PER_MILE = METERS_PER_MILE / 1000;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_INCH = 0.0254;
export const FEET_PER_MILE = 5280;
export const INCHES_PER_FOOT = 12;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const MINUTES_PER_HOUR = 60;
