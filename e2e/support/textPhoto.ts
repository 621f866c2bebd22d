/** Returns a file for a file chooser: `text` in black on white, in the app's typeface. */
export async function createTextPhoto(phone, text) {
  const page = await phone.page.context().newPage();
  await page.setViewportSize({ width: 900, height: 900 });
  await page.goto('/');
  await page.evaluate(async content => {
    document.body.innerText = content;
    document.body.style.cssText =
      'padding: 60px; font: 500 48px/1.8 Pretendard';
    await document.fonts.load('500 48px Pretendard', content);
  }, text);
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'recipe.png', mimeType: 'image/png', buffer };
}
