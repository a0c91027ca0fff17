import { expect, test } from './support/fixtures';

test('the calculator opens empty, with no error', async ({ app, page }) => {
  await app.openApp();
  await expect(app.getText('—')).toHaveCount(8);
  await expect(page.locator('[aria-invalid=true]')).toHaveCount(0);
});

test('"7" on its way to "70" is a hint, and an error only on leaving the field', async ({ app }) => {
  await app.openApp();
  await app.fillFields({ 'Dry bulb': '7' });
  await expect(app.getText('Dry bulb must be 32 to 150 °F')).toBeVisible();
  await expect(app.getField('Dry bulb')).not.toHaveAttribute('aria-invalid', 'true');
  await app.getField('Dry bulb').press('Enter');
  await expect(app.getField('Dry bulb')).toHaveAttribute('aria-invalid', 'true');
});

test('the sign button starts a negative number', async ({ app, page }) => {
  await app.openApp();
  await app.selectOption('Dew point');
  await app.pressButtons('Plus or minus');
  await expect(app.getField('Dew point')).toBeFocused();
  await page.keyboard.type('12', { delay: 50 });
  await expect(app.getField('Dew point')).toHaveValue('-12');
});

test.describe('with 70 °F and 50 % typed', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.fillFields({ 'Dry bulb': '70', 'Relative humidity': '50' });
  });

  test('an error moves nothing', async ({ app }) => {
    const expectedBox = await app.getButton('Check a surface').boundingBox();
    await app.fillFields({ 'Relative humidity': '450' });
    await expect(app.getText('RH must be 0 to 100 %')).toBeVisible();
    expect(await app.getButton('Check a surface').boundingBox()).toEqual(expectedBox);
  });

  test('the GPP clears a 250-high keyboard and its bar on a 360×640 phone', async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const box = await app.getButton('Grains per pound').boundingBox();
    expect(box.y + box.height).toBeLessThan(640 - 250 - 53);
  });

  test('a field selects its text on focus', async ({ app, page }) => {
    await app.getField('Dry bulb').click();
    await expect.poll(() => page.evaluate(() => String(getSelection()))).toBe('70');
  });

  test('another second input converts the value and keeps the results', async ({ app }) => {
    await app.selectOption('Wet bulb');
    await expect(app.getField('Wet bulb')).toHaveValue('58.4');
    await expect(app.getButton('Grains per pound')).toContainText('54.5');
  });

  test('metric units convert the fields and the results', async ({ app }) => {
    await app.selectTab('Settings');
    await app.selectOption('Metric');
    await app.selectTab('Calculator');
    await expect(app.getField('Dry bulb')).toHaveValue('21.1');
    await expect(app.getButton('Enthalpy')).toContainText('41.0');
  });

  test('another altitude applies here and leaves Settings alone', async ({ app }) => {
    await app.pressButtons(/change altitude$/);
    await app.fillFields({ Altitude: '5,280' });
    await app.pressButtons('Use altitude');
    await expect(app.getButton('Grains per pound')).toContainText('66.3');
    await app.selectTab('Settings');
    await expect(app.getButton('Default altitude')).toContainText('Sea level');
  });

  test('a cold surface is said to condense', async ({ app }) => {
    await app.pressButtons('Check a surface');
    await app.fillFields({ 'Surface temperature': '48' });
    await expect(
      app.getText('2.5 °F below the dew point. Water will condense on this surface.'),
    ).toBeVisible();
  });

  test('tapping a result explains it', async ({ app, page }) => {
    await app.pressButtons('Dew point');
    await expect(page.getByRole('dialog')).toContainText('will sweat');
  });

  test('swapping the sides of Compare reverses the difference', async ({ app }) => {
    await app.pressButtons('Compare');
    await app.fillFields({ 'Dry bulb, B': '85', 'Relative humidity, B': '30' });
    await app.pressButtons('Swap A and B');
    await expect(app.getControl('group', 'Grains per pound, A 53.7, B 54.5, B minus A +0.8')).toBeVisible();
  });

  test('an invalid side of Compare blanks only itself and the differences', async ({ app }) => {
    await app.pressButtons('Compare');
    await app.fillFields({ 'Dry bulb, B': '85', 'Relative humidity, B': '300' });
    await expect(
      app.getControl('group', 'Grains per pound, A 54.5, B no value, B minus A no value'),
    ).toBeVisible();
  });
});

test('settings survive a reload', async ({ app, page }) => {
  await app.openApp();
  await app.selectTab('Settings');
  await app.selectOption('Metric');
  await app.selectOption('Dark');
  await app.pressButtons('Default altitude');
  await app.fillFields({ 'Altitude, meters': '1609' });
  await app.pressButtons('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(app.getButton('1,609 m · 83.4 kPa')).toBeVisible();
  await expect(page.locator('html')).toHaveClass(/dark/);
});
