import axe from 'axe-core';

import { buildJob } from '@/test/support/job-builder';

import { expect, test } from './support/fixtures';
import { tourEmptyApp, tourJob } from './support/screen-tour';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

const LONG_NAME =
  'Second-floor primary bedroom walk-in closet behind the Northwesternmostmechanicalchase and its adjoining linen cupboard';
const JOB = buildJob({
  job: { name: LONG_NAME, customerRef: LONG_NAME, siteAddress: LONG_NAME, altitudeFt: 15000 },
  days: [10, 12],
  outside: [
    [88, 62],
    [-4, 70],
  ],
  rooms: [
    {
      name: LONG_NAME,
      affected: [
        [78, 74],
        [86, 45],
      ],
      outlet: [
        [98, 24],
        [102, 40],
      ],
    },
  ],
  points: [{ label: LONG_NAME, material: LONG_NAME, values: [9998.5, 9999] }, { values: [20, 11] }],
  photos: [{ caption: LONG_NAME, roomId: 'room0', pointId: 'point0' }],
});

/** Runs in the page: text that is cut off at the side, and controls too small for a thumb. */
function listLayoutProblems() {
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[role=log]');
  const describe = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  const clippedTexts = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(isShown)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const spillsOut =
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis';
      return spillsOut || ((left < 0 || right > innerWidth) && !scrollsSideways(element));
    });
  const smallControls = [
    ...document.querySelectorAll('button, input, [role=tab], [role=radio], [role=checkbox]'),
  ]
    .filter(isShown)
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < 47.5;
    });
  return [
    ...clippedTexts.map((element) => `Clipped: ${describe(element)}`),
    ...smallControls.map((element) => `Under 48 px: ${describe(element)}`),
  ];
}

async function listViolations(page) {
  const { violations } = await page.evaluate(
    (tags) => window.axe.run({ runOnly: tags, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
  );
}

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark']) {
    for (const textPercent of [100, 200]) {
      test.describe(`${viewport.width}×${viewport.height}, ${colorScheme}, text at ${textPercent} %`, () => {
        test.use({ viewport, colorScheme, reducedMotion: 'reduce' });

        test('every screen fits and meets WCAG 2.2 AA', async ({ app, page }, testInfo) => {
          test.setTimeout(360_000);
          async function checkScreen(screenName) {
            await expect(page.getByRole('progressbar')).toBeHidden();
            await expect
              .configure({ soft: true })
              .poll(
                async () => [...(await listViolations(page)), ...(await page.evaluate(listLayoutProblems))],
                { message: screenName },
              )
              .toEqual([]);
            if (process.env.SAVE_SCREENSHOTS)
              await page.screenshot({ path: testInfo.outputPath(`${screenName}.png`) });
          }
          await app.openApp(`?camera=denied&text=${textPercent}`);
          await page.evaluate(axe.source);
          await tourEmptyApp(app, checkScreen);
          await app.importJob(JOB, { drawPhotos: true });
          await tourJob(app, checkScreen);
        });
      });
    }
  }
}
