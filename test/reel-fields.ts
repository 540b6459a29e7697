/** The texts, by field label, that give 471.0 m. */
export const REEL_A_FIELDS = {
  'Core diameter': '400',
  'Outer diameter': '800',
  Width: '500',
  'Cable diameter': '20',
};
