const MAX_PHONE_WIDTH = 600;

/** True in a desktop window, which shows the app inside a phone-sized frame. */
export function needsPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Heartwood';
  frame.src = location.href;
  frame.allow = 'clipboard-write';
  frame.style.cssText =
    'width: 390px; height: min(844px, 94vh); border: 10px solid #11202A; border-radius: 28px';
  document.body.style.cssText = 'display: grid; place-items: center; background: #D3DBDE';
  document.body.replaceChildren(frame);
}
