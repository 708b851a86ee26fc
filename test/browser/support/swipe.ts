export async function swipeCard(page, card) {
  const { x, y, width } = await card.boundingBox();
  await page.mouse.move(x + width - 20, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + 60, { steps: 10 });
  await page.mouse.up();
}
