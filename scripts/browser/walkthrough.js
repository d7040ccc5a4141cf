// One path through every screen and sheet, for the browser test and screenshots.
const {createPageActions} = require('./pageActions');

async function visitConnect({tapControls, fillField, waitForText, showView}) {
  await waitForText('In use by another client');
  await showView('connect');
  await tapControls('Enter IP address');
  await fillField('IP address or host name', '192.0.2');
  await tapControls('Connect');
  await showView('connect-address');
  await tapControls('Close', 'Help');
  await showView('help');
  await tapControls('Next', 'Next', 'Next');
  await showView('help-badges');
  await tapControls('Done', /^Connect to Cabin/);
  await waitForText('Open your desktop client or console');
  await showView('deck-no-station');
  await tapControls(/^Radio, Cabin/);
  await showView('deck-radio');
  await tapControls('Disconnect', 'Try demo');
}

async function visitDeck(actions) {
  const {findControl, tapControls, waitForFrequency, showView, showSheet} =
    actions;
  await waitForFrequency('14.074000');
  await showView('deck');
  await actions.turnKnob(53);
  await waitForFrequency('14.077000');
  await actions.dragElement(actions.page.getByLabel('AF gain'), {offsetX: 90});
  await actions.waitForText('AF 100');
  await showSheet('deck-step', /^Step /);
  await showSheet('deck-xit', /^XIT offset/);
  await showSheet('deck-preamp', /^Preamp /);
  await tapControls('Enter a frequency', '7', '0', '7', '4');
  await showView('deck-keypad');
  await tapControls('Tune');
  await waitForFrequency('7.074000');
  await tapControls('Previous frequency');
  await waitForFrequency('14.077000');

  await tapControls('Edit layout', 'Add tile');
  await showView('deck-add-tile');
  await tapControls(/^Noise/, 'Dismiss');
  const handle = findControl(/^Move Mode/);
  const previousLabel = await handle.getAttribute('aria-label');
  await actions.dragElement(handle, {offsetY: -60});
  await findControl(previousLabel).waitFor({state: 'detached'});
  await showSheet('deck-resize', 'Resize VFO');
  await showView('deck-edit');
  await tapControls('Cancel');
  await showView('confirmation');
  await tapControls('Discard');
}

async function visitSpots({
  tapControls,
  fillField,
  waitForText,
  showView,
  showSheet,
}) {
  await tapControls('Spots tab');
  await showView('spots-no-log');
  await tapControls('Load sample log');
  await showView('spots');
  await showSheet('spots-filters', 'All bands');
  await tapControls('Search');
  await fillField('Search callsigns', '3b9');
  await tapControls(/^3B9ABC/);
  await waitForText('14.025000 CW');
  await showView('spots-tuned');
  await tapControls('Set XIT +2 kHz', 'Awards');
  await showView('awards-empty');
  await tapControls('New goal');
  await fillField('Name', 'DXCC Mixed');
  await tapControls('Save', 'New goal', 'WAS');
  await fillField('Name', 'Worked All States');
  await tapControls('Save', 'New goal', 'Reference list');
  await fillField('Name', 'Parks and islands within a day of home');
  await fillField('References', 'us-0001 us-0002 EU-005 sa-001');
  await showView('awards-editor');
  await tapControls('Save');
  await showView('awards');
  await tapControls(/^Worked All States/);
  await showView('awards-goal');
  await tapControls('Back');
}

async function visitMacros(actions) {
  const {page, findControl, tapControls, fillField, showView} = actions;
  await tapControls('Macros tab');
  await showView('macros-empty');
  await tapControls('Save current settings as a macro');
  await fillField('Name', 'CW 20m');
  await showView('macro-editor');
  await actions.dragElement(page.getByTestId('step-handle').first(), {
    offsetY: 75,
  });
  await findControl(/^Step [2-5]: Set mode/).waitFor();
  await tapControls('Save', 'Save current settings as a macro', 'Caution');
  await fillField('Name', 'Evening net');
  await tapControls('Save', 'New macro');
  await fillField('Name', 'Tune the amplifier');
  await tapControls('Add step');
  await showView('macro-add-step');
  await tapControls('Set mode', 'CW', 'Done', 'Add step', 'Raw command');
  await fillField('Command', 'radio reboot');
  await tapControls('Done');
  await showView('macro-step');
  await fillField('Command', 'transmit tune 1');
  await tapControls('Done', 'Add step', 'Wait');
  await fillField('Time (ms)', '60000');
  await tapControls('Done', 'Save', 'Run CW 20m', 'Dismiss');
  await showView('macros');
  await actions.dragElement(findControl('Run Evening net'), {offsetX: -90});
  await showView('macros-swipe');
  await tapControls('Run Tune the amplifier');
  await showView('dry-run');
  await findControl('Hold to run').click({delay: 2500});
  await actions.waitForText('Stop transmitting');
  await showView('queue');
  await tapControls('Deck tab');
  await showView('deck-transmitting');
  await tapControls('Macros tab', 'Cancel Tune the amplifier', 'Deck tab');
  await showView('deck-split');
}

async function visitSettings({
  focusFieldWithKeyboard,
  tapControls,
  waitForText,
  showView,
  showSheet,
}) {
  await tapControls(
    /^Radio, Demo/,
    'Leave demo',
    /^Connect to Shack/,
    'Diagnostics tab',
  );
  await waitForText('version 1.4.0.0');
  await showView('diagnostics');
  await tapControls('Settings tab');
  await showView('settings');
  await showSheet('settings-callsign', /^My callsign/);
  await tapControls(/^Spot feed/);
  await showView('settings-feed');
  await focusFieldWithKeyboard('Password (optional)');
  await tapControls('Close');
  await tapControls(/^Wavelog link/);
  await showSheet('settings-logbook', 'Test');
  await showSheet('settings-steps', /^Tuning steps/);
  await showSheet('settings-layout', /^Phone/);
  await showSheet('settings-new-layout', 'New layout');
  await showSheet('settings-about', /^About/);
  await showView('settings-data');
}

async function visitOfflineStates({page, tapControls, waitForText, showView}) {
  await page.evaluate(() => {
    globalThis.standIns.shack.setSilent(true);
    globalThis.standIns.shack.dropConnection();
    globalThis.standIns.cluster.dropConnection();
  });
  await tapControls('Deck tab');
  await waitForText('Reconnecting');
  await showView('deck-lost');
  await tapControls('Spots tab');
  await waitForText('Spot feed disconnected');
  await showView('spots-offline');
}

async function runWalkthrough(page, onView) {
  const actions = createPageActions(page, onView);
  for (const visitScreens of [
    visitConnect,
    visitDeck,
    visitSpots,
    visitMacros,
    visitSettings,
    visitOfflineStates,
  ]) {
    await visitScreens(actions);
  }
}

module.exports = {runWalkthrough};
