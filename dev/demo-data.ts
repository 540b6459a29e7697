import type { JacketColor } from '@/utils/database/schema/reels';

interface DemoWinding {
  coreDiameterMm: number;
  outerDiameterMm: number;
  widthMm: number;
  cableDiameterMm: number;
}

export interface DemoReel {
  name: string;
  reference: string;
  cableType: string;
  location: string;
  color: JacketColor | null;
  note?: string;
  /** A known length in metres, or the dimensions to estimate it from. */
  length: number | DemoWinding;
}

const LARGE_DRUM = { coreDiameterMm: 400, widthMm: 500 };
const SMALL_DRUM = { coreDiameterMm: 200, widthMm: 320 };

// oxfmt-ignore
export const DEMO_REELS: DemoReel[] = [
  { name: 'Site feeder', reference: 'DR-0412', cableType: 'NYY-J 5×10', location: 'Van 2', color: 'black', note: 'Flange is cracked. Lift it by the spindle.', length: { ...LARGE_DRUM, outerDiameterMm: 800, cableDiameterMm: 20 } },
  { name: 'Van sockets', reference: '00731', cableType: 'NYM-J 3×2.5', location: 'Van 2', color: 'grey', length: 500 },
  { name: 'Data, floor 2', reference: 'DR-0388', cableType: 'Cat6A', location: 'Mill Lane', color: 'purple', length: 100 },
  { name: 'Lighting', reference: 'DR-0420', cableType: 'NYM-J 3×1.5', location: 'Van 1', color: 'white', length: { ...SMALL_DRUM, outerDiameterMm: 450, cableDiameterMm: 9 } },
  { name: 'Sensors', reference: 'DR-0519', cableType: 'LiYCY 4×0.5', location: 'Workshop', color: null, length: 200 },
  { name: 'Backbone', reference: 'DR-0101', cableType: 'Fibre 24 core', location: 'Yard', color: 'blue', length: 4000 },
  { name: 'Yard sockets', reference: 'DR-0433', cableType: 'NYM-J 3×2.5', location: 'Yard', color: 'grey', length: 500 },
  { name: 'Kitchen ring', reference: 'DR-0434', cableType: 'NYM-J 3×2.5', location: 'Van 1', color: 'grey', length: { ...SMALL_DRUM, outerDiameterMm: 360, cableDiameterMm: 10.5 } },
  { name: 'Spare lighting', reference: 'DR-0441', cableType: 'NYM-J 3×1.5', location: 'Yard', color: 'white', length: 100 },
  { name: 'Pump supply', reference: 'DR-0290', cableType: 'NYY-J 5×10', location: 'Yard', color: 'black', length: { ...LARGE_DRUM, outerDiameterMm: 700, cableDiameterMm: 20 } },
  { name: 'Fire alarm loop', reference: 'DR-0502', cableType: 'FP200 2×1.5', location: 'Mill Lane', color: 'red', length: 500 },
  { name: 'Data pull box', reference: 'BX-0017', cableType: 'Cat6A', location: 'Van 1', color: 'purple', length: 305 },
];

export const DEMO_JOBS = ['Mill Lane', 'Pump house', 'Harbour offices', 'Oak Street school', null];

export const DEMO_TEMPLATES = [
  { name: 'Std 500', ...LARGE_DRUM, cableDiameterMm: 20, flangeDiameterMm: 1000 },
  { name: 'Plywood 3×1.5', ...SMALL_DRUM, cableDiameterMm: 9 },
];

export const DEMO_MINIMUMS = [
  { cableType: 'Cat6A', minimumMm: 400_000 },
  { cableType: 'NYM-J 3×2.5', minimumMm: 200_000 },
];
