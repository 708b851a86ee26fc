const PHONE_STYLES = `
  :root { color-scheme: light dark; }
  * { scrollbar-width: none; }
  textarea { field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
`;

/** Removes the browser behaviours that a phone does not have. */
export function imitatePhoneBehaviour(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);

  // On a phone, a covered screen is out of reach. In a browser, `aria-hidden` leaves it focusable.
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
