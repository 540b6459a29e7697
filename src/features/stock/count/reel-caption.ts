/** Joins the `details` that are present and differ from the reel's `name`. */
export function formatReelCaption(name: string, details: (string | null | undefined)[]): string {
  return details.filter((detail) => detail && detail !== name).join(' · ');
}
