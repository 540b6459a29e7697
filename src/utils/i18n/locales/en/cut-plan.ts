export const cutPlan = {} as const;
