import { text as readText } from 'node:stream/consumers';

import { expect, test } from './support/fixtures';

const MAX_TAB_PRESSES = 80;

async function tabToControl(control) {
  await control.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_PRESSES} Tab presses`);
}

test('a whole job can be done by keyboard alone', async ({ app, page }) => {
  async function activateControls(role, ...labels) {
    for (const label of labels) {
      await tabToControl(app.getControl(role, label));
      await page.keyboard.press('Enter');
    }
  }
  async function typeIntoFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await tabToControl(app.getField(label));
      await page.keyboard.type(text);
    }
  }

  await app.openApp();
  await activateControls('tab', 'Jobs');
  await activateControls('button', 'New job');
  await typeIntoFields({ 'Job name': 'Basement' });
  await activateControls('button', 'Save job');
  await typeIntoFields({ 'Room name': 'Den' });
  await activateControls('button', 'Add point');
  await typeIntoFields({ Label: 'Wall', Material: 'Drywall', 'Goal (at or below)': '12' });
  await activateControls('button', 'Save', 'Save room', 'Add visit', 'Next: Den');
  await typeIntoFields({ 'Dry bulb, Affected': '80', 'Relative humidity, Affected': '60', Wall: '11' });
  await activateControls('button', 'Finish visit', 'Mark complete', 'Mark complete', 'Export');
  await activateControls('radio', 'CSV');
  const download = page.waitForEvent('download');
  await activateControls('button', 'Share CSV');
  expect(await readText(await (await download).createReadStream())).toContain('Wall,Drywall,12,11,true');
});

test('a sheet holds focus, and gives it back on Escape', async ({ app, page }) => {
  await app.openApp();
  await app.getButton('Enthalpy').press('Enter');
  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[role=dialog]:focus-within')).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(app.getButton('Enthalpy')).toBeFocused();
});
