// The units that an elevation file's heights can be said to be in, where the file itself does not say.
export const HEIGHT_UNITS = ['meters', 'feet'] as const;
export type HeightUnit = (typeof HEIGHT_UNITS)[number];
