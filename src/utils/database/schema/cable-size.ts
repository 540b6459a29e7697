import { real } from 'drizzle-orm/sqlite-core';

/** Round cable has a diameter, and flat cable a width and a thickness. */
export const CABLE_SIZE_COLUMNS = {
  cableDiameterMm: real('cable_diameter_mm'),
  cableWidthMm: real('cable_width_mm'),
  cableThicknessMm: real('cable_thickness_mm'),
  // How far the true size can be from the stored one. Null when it was not recorded.
  cableDiameterToleranceMm: real('cable_diameter_tolerance_mm'),
  cableWidthToleranceMm: real('cable_width_tolerance_mm'),
  cableThicknessToleranceMm: real('cable_thickness_tolerance_mm'),
};

export type CableSize = Record<keyof typeof CABLE_SIZE_COLUMNS, number | null>;
