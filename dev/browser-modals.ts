/** Hides all but the topmost modal from screen readers, as a native modal's window does. */
export function hideAppBehindModals(): void {
  const appElement = document.getElementById('root');
  if (!appElement) throw new Error('The page has no element with id "root"');
  const observer = new MutationObserver(() => {
    const layers = [appElement, ...document.querySelectorAll('[aria-modal="true"]')];
    for (const layer of layers) layer.ariaHidden = layer === layers.at(-1) ? null : 'true';
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
