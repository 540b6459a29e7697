// Links to the screens that the tabs replaced.
import { router, useFocusEffect } from 'expo-router';

function openJobs(): void {
  router.dismissTo('/jobs');
}

function openReels(): void {
  router.dismissTo('/reels');
}

export function JobsRedirect(): null {
  useFocusEffect(openJobs);
  return null;
}

export function ReelsRedirect(): null {
  useFocusEffect(openReels);
  return null;
}
