import { type Href, router } from 'expo-router';

/** Goes back, or to Home when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Shows a tab. From a screen above the tabs, `router.navigate` would stack a second set of them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
