/** A string must equal the whole accessible name; pass a RegExp to match a part of it. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

/** Opens the first card of a scenario. `query` is the preview's, such as `sample=signed`. */
export async function openRequest(page, query) {
  await page.goto(`/?${query}`);
  await getButton(page, /of 8 done/)
    .first()
    .click();
}

/** `section` is the title of a row on the Overview. */
export async function openSection(page, query, section) {
  await openRequest(page, query);
  await pressButton(page, new RegExp(`^${section},`));
}
