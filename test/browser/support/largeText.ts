const TEXT_SCALE = 2;

/** Runs in the page. Scales each text as a phone does, up to the limit that its props set. */
function scaleText(textScale) {
  function findScaleLimit(element) {
    // react-native-web drops these props before the DOM, so they are read from React's tree.
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return textScale;
  }

  const scaledElements = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(textScale, findScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${scale} * ${fontSize})`;
      element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    }
  }).observe(document, { subtree: true, childList: true });

  const url = new URL(location.href);
  url.searchParams.set('fontScale', textScale);
  history.replaceState(null, '', url);
}

/** Imitates a phone's 200% text setting on every later navigation of `page`. */
export async function enableLargeText(page) {
  await page.addInitScript(scaleText, TEXT_SCALE);
}
