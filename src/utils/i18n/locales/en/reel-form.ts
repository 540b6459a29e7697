export const reelForm = {} as const;
