/** Doubles all text except icons, as a phone's largest text setting does. */
export async function doubleTextSize(page) {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')];
    const sizes = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
      // Text in an image, such as the plaque preview, does not follow the text setting.
      if (fontFamily.includes('ionicons') || element.closest('[role="img"]')) continue;
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
  });
}
