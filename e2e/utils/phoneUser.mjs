/** Operates one phone page by role and label, and counts the taps. Typing is not counted. */
export function createPhoneUser(page) {
  let tapCount = 0;

  async function tapElement(role, name) {
    await page.getByRole(role, {name}).click();
    tapCount += 1;
  }

  const tapButton = name => tapElement('button', name);

  function fillField(name, text) {
    return page.getByRole('textbox', {name, exact: true}).fill(text);
  }

  async function selectOption(name, value) {
    await page.getByRole('combobox', {name}).selectOption(value);
    // One tap opens the dropdown and one chooses.
    tapCount += 2;
  }

  function waitForText(text) {
    return page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .first()
      .waitFor();
  }

  async function cleanTrap(trapLabel, volumeText) {
    await tapButton(trapLabel);
    await fillField('Volume collected', volumeText);
    for (const kind of ['before', 'after']) {
      await tapButton(`Take ${kind} photo`);
      await tapButton('Shutter');
      await tapButton('Done');
    }
    await fillField('Customer’s name', 'Mei Lin');
    await tapButton('Save cleaning');
  }

  return {
    tapButton,
    tapRadio: name => tapElement('radio', name),
    tapTab: name => tapElement('tab', name),
    fillField,
    selectOption,
    waitForText,
    cleanTrap,
    getTapCount: () => tapCount,
  };
}
