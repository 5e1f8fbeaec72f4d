/**
 * react-native-web removes `role` from a modal that another one covers, but leaves its content in
 * the accessibility tree. On a phone, only the top modal is exposed.
 */
export function hideCoveredModals(): void {
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof Element && target.ariaModal) {
        target.ariaHidden = target.role ? null : 'true';
      }
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
