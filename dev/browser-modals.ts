/** Hides the app from screen readers while a modal is open, as a native modal's window does. */
export function hideAppBehindModals(): void {
  const appElement = document.getElementById('root');
  if (!appElement) throw new Error('The page has no element with id "root"');
  const observer = new MutationObserver(() => {
    appElement.ariaHidden = document.querySelector('[aria-modal="true"]') ? 'true' : null;
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
