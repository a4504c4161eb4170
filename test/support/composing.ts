import { button } from './fixtures';

export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Opens a picker and ticks these names, in this order. */
export async function pick(page, field, names) {
  await button(page, field).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
}

export const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
