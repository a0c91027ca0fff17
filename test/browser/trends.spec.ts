import { expect, test } from './support/fixtures';

const GPP_CHART = /^Grains per pound chart/;

test.describe('the winter sample', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?sample=winter');
    await app.openJob('Frozen pipe');
    await app.pressButtons('Trends');
  });

  test('dragging chooses a visit, whose readout leads to it', async ({ app, page }) => {
    await app.getControl('slider', GPP_CHART).hover();
    await page.mouse.down();
    await page.mouse.move(80, 335, { steps: 10 });
    await page.mouse.up();
    await app.pressButtons(/^Visit 1 · Dec 28/);
    await expect(app.getControl('heading', 'Visit 1')).toBeVisible();
  });

  test('tapping chooses a visit', async ({ app }) => {
    await app.getControl('slider', GPP_CHART).click({ position: { x: 130, y: 80 } });
    await expect(app.getControl('checkbox', 'Affected')).toContainText('Mean of 2 of 3 rooms');
  });

  test('arrow keys step through the visits', async ({ app }) => {
    await app.getControl('slider', GPP_CHART).press('ArrowLeft');
    await expect(app.getControl('slider', GPP_CHART)).toHaveAttribute('aria-valuetext', /^Visit 5 /);
  });

  test('hiding a line refits the axis', async ({ app }) => {
    await expect(app.getControl('slider', GPP_CHART)).toContainText('150');
    await app.getControl('checkbox', 'Affected').click();
    await expect(app.getControl('slider', GPP_CHART)).not.toContainText('150');
  });

  test('the table has the same numbers as the legend', async ({ app }) => {
    const legendName = await app.getControl('checkbox', 'Affected').getAttribute('aria-label');
    const [valueText] = /[\d.]+/.exec(legendName);
    await app.pressButtons('Show table');
    await expect(app.getControl('group', /Affected \(mean\), Jan 3/)).toContainText(valueText);
  });

  test('a room chip filters the overview', async ({ app }) => {
    await app.selectOption('Mudroom');
    await app.selectTab('Overview');
    await expect(app.getText(/not read at the latest visit/)).toHaveText(/^1 point /);
  });

  test('editing a goal moves its line and badge at once', async ({ app }) => {
    await app.selectOption('Laundry');
    await app.selectTab('Materials');
    await app.pressButtons('Edit goal, North wall');
    await app.fillFields({ 'Goal (at or below)': '135' });
    await app.pressButtons('Save');
    await expect(app.getControl('slider', /^North wall/)).toContainText('Goal 135');
    await expect(app.getText(/Up 19 since Jan 2 · At goal since Dec 30/)).toBeVisible();
  });
});

test.describe('the large sample', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?sample=large');
    await app.openJob('Office sprinkler main');
  });

  test('mounts only the charts near the screen', async ({ app, page }) => {
    await app.pressButtons('Trends');
    await app.selectTab('Materials');
    await app.getControl('slider', /with a goal of/).waitFor();
    expect(await page.getByRole('slider').count()).toBeLessThan(10);
  });

  test('a point’s row in a visit leads to its chart', async ({ app }) => {
    await app.pressButtons('Visit 30', 'Next: Suite 101', /^Slab edge, .* show trend$/);
    await expect(app.getControl('slider', /^Slab edge/)).toBeInViewport({ ratio: 1 });
  });
});
