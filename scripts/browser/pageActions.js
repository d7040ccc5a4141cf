const SHEET_ANIMATION_MS = 700;
const CONTROL_ROLES = ['button', 'radio', 'switch', 'checkbox', 'tab'];

/** The user's actions on `page`. `onView(name)` is called for each finished view. */
function createPageActions(page, onView) {
  /** `name` is a whole accessible name, or a RegExp. */
  function findControl(name) {
    return CONTROL_ROLES.map(role => page.getByRole(role, {name, exact: true}))
      .reduce((locator, other) => locator.or(other))
      .last();
  }

  async function tapControls(...names) {
    for (const name of names) {
      await findControl(name).click();
    }
  }

  function fillField(label, text) {
    return page.getByLabel(label, {exact: true}).last().fill(text);
  }

  function waitForText(text) {
    return page.getByText(text).filter({visible: true}).first().waitFor();
  }

  function waitForFrequency(megahertzText) {
    return page.getByLabel(`Frequency ${megahertzText} MHz`).waitFor();
  }

  async function showView(name) {
    await page.waitForTimeout(SHEET_ANIMATION_MS);
    await onView(name);
  }

  async function showSheet(name, openerName) {
    await tapControls(openerName);
    await showView(name);
    await tapControls('Close');
  }

  /** Shrinks the window as a keyboard would, and requires the field to stay in it. */
  async function focusFieldWithKeyboard(label) {
    const {width, height} = page.viewportSize();
    const visibleHeight = Math.round(height / 2);
    const field = page.getByLabel(label, {exact: true});
    await field.click();
    await page.setViewportSize({width, height: visibleHeight});
    await page.waitForFunction(
      input => input.getBoundingClientRect().bottom <= window.innerHeight,
      await field.elementHandle(),
    );
    await showView('keyboard');
    await page.setViewportSize({width, height});
  }

  async function turnKnob(degrees) {
    const {x, y, width} = await page.getByLabel('Tuning knob').boundingBox();
    for (let angle = 0; angle <= degrees; angle++) {
      const radians = (angle * Math.PI) / 180;
      await page.mouse.move(
        x + width * (0.5 + 0.35 * Math.sin(radians)),
        y + width * (0.5 - 0.35 * Math.cos(radians)),
      );
      if (angle === 0) {
        await page.mouse.down();
      }
    }
    await page.mouse.up();
  }

  async function dragElement(locator, {offsetX = 0, offsetY = 0}) {
    await locator.hover();
    const {x, y, width, height} = await locator.boundingBox();
    await page.mouse.down();
    await page.waitForTimeout(100);
    await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, {
      steps: 20,
    });
    await page.waitForTimeout(300);
    await page.mouse.up();
  }

  return {
    page,
    findControl,
    tapControls,
    fillField,
    waitForText,
    waitForFrequency,
    showView,
    showSheet,
    focusFieldWithKeyboard,
    turnKnob,
    dragElement,
  };
}

module.exports = {createPageActions};
