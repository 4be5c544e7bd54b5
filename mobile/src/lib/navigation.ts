import { type Href, router } from 'expo-router';

/** Returns to the previous screen, or to `parentHref` when a link opened this one directly. */
export function navigateBack(parentHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}

/** Closes every detail screen, and shows the account's first tab. */
export function navigateHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}
