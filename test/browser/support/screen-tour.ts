/** Visits every screen, sheet and state, and calls `checkScreen` with the name of each. */
import { type AppDriver, JOB_CARD_NAME } from './app-driver';

type CheckScreen = (screenName: string) => Promise<void>;

export async function tourEmptyApp(app: AppDriver, checkScreen: CheckScreen) {
  await checkScreen('empty calculator');
  await app.fillFields({ 'Dry bulb': '150', 'Relative humidity': '99.5' });
  await app.pressButtons('Check a surface');
  await app.fillFields({ 'Surface temperature': '50' });
  await checkScreen('calculator');
  await app.pressButtons('VP deficit');
  await checkScreen('explanation sheet');
  await app.pressButtons('Done', /change altitude$/);
  await app.fillFields({ Altitude: 'x' });
  await app.pressButtons('Use altitude');
  await checkScreen('altitude sheet with an error');
  await app.pressButtons('Cancel');
  await checkScreen('discard confirmation');
  await app.pressButtons('Discard', 'Compare', 'RH, second input, B');
  await checkScreen('option sheet');
  await app.selectOption('Dew point');
  await app.fillFields({ 'Dry bulb, B': '85', 'Dew point, B': '-12.5' });
  await checkScreen('compare');
  await app.pressButtons('Back');

  await app.selectTab('Settings');
  await checkScreen('settings');
  await app.pressButtons('Company');
  await checkScreen('company sheet');
  await app.pressButtons('Cancel');
  await app.selectTab('Jobs');
  await app.getText('No jobs yet').waitFor();
  await checkScreen('empty jobs list');
  await app.pressButtons('New job', 'Save job');
  await checkScreen('job editor with an error');
  await app.pressButtons('Back');
  await app.selectTab('Calculator');
}

/** Needs one stored job that has two visits, a point with readings and a photo. */
export async function tourJob(app: AppDriver, checkScreen: CheckScreen) {
  await app.selectTab('Jobs');
  await app.pressButtons('Search jobs');
  await checkScreen('jobs list');
  await app.pressButtons(JOB_CARD_NAME);
  await checkScreen('job');

  await app.pressButtons('Trends');
  await checkScreen('air trends');
  await app.selectTab('Materials');
  await checkScreen('material trends');
  await app.selectTab('Overview');
  await checkScreen('trends overview');
  await app.selectTab('Air');
  await app.pressButtons('Show table');
  await checkScreen('trends table');
  await app.pressButtons('Back', 'Export');
  await app.selectOption('Choose visits');
  await checkScreen('export');
  await app.pressButtons('Back', 'Photos');
  await checkScreen('photos');
  await app.pressButtons('View photo');
  await checkScreen('photo viewer');
  await app.pressButtons('Back', 'Back');

  await tourVisit(app, checkScreen);

  await app.scrollToButton('Edit zone');
  await app.pressButtons('Edit zone');
  await checkScreen('zone editor');
  await app.pressButtons('Back');
  await app.scrollToButton(/points? at goal$/);
  await app.pressButtons(/points? at goal$/);
  await checkScreen('room editor');
  await app.pressButtons('Edit point');
  await checkScreen('point sheet');
  await app.pressButtons('Delete point');
  await checkScreen('archive or delete sheet');
  await app.pressButtons('Cancel', 'Cancel', 'Back', 'Back', JOB_CARD_NAME, 'Mark complete');
  await checkScreen('completion sheet');
  await app.pressButtons('Mark complete');
  await app.getButton('Reopen').waitFor();
  await checkScreen('completed job');
  await app.scrollToButton('Visit 2');
  await app.pressButtons('Visit 2');
  await checkScreen('read-only visit');
}

async function tourVisit(app: AppDriver, checkScreen: CheckScreen) {
  await app.scrollToButton('Visit 2');
  await app.pressButtons('Visit 2');
  await checkScreen('visit site tab');
  await app.pressButtons(/^Next: /);
  await app.scrollToButton(/show trend$/);
  await checkScreen('visit room tab');
  await app.pickPhoto();
  await app.getButton('Save photo').waitFor();
  await checkScreen('new photo sheet');
  await app.pressButtons('Discard', 'Discard', 'Photo');
  await checkScreen('photo source sheet');
  await app.pressButtons('Cancel');

  await app.setStorageFull(true);
  await app.getField(/reading$/).fill('1');
  await app.getButton('Retry').waitFor();
  await checkScreen('visit with storage full');
  await app.setStorageFull(false);
  await app.pressButtons('Back');
}
