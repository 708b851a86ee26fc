const PHONE_STYLES = `
  :root { color-scheme: light dark; }
  * { scrollbar-width: none; overflow-anchor: none; }
  textarea { field-sizing: content; }
  input:focus, textarea:focus { outline: none; }
`;

const MAX_TAP_DISTANCE = 10;

/** On a phone, a covered screen is out of reach. In a browser, `aria-hidden` leaves it focusable. */
function disableCoveredScreens(): void {
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}

/** A finger that swipes a card does not also tap it, but a mouse would. */
function cancelClicksAfterDrags(): void {
  let startX = 0;
  addEventListener('pointerdown', (event) => (startX = event.clientX), true);
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
        event.stopPropagation();
    },
    true,
  );
}

/** Removes the browser behaviours that a phone does not have. */
export function imitatePhoneBehaviour(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
  document.getElementById('root')?.setAttribute('role', 'main');
  disableCoveredScreens();
  cancelClicksAfterDrags();
}
