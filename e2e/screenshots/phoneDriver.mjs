import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createInstance} from 'i18next';

// Long enough for a stack transition or a sheet animation to finish.
const ANIMATION_DURATION_MS = 700;

function createTranslator(language) {
  const fileUrl = new URL(
    `../../src/languages/${language}.json`,
    import.meta.url,
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {
      [language]: {translation: JSON.parse(readFileSync(fileUrl, 'utf8'))},
    },
  });
  return i18n.t;
}

/**
 * Drives one phone page. Wherever a name is expected, a translation key is
 * translated and any other text is used as it is, so a scene runs in every language.
 */
export function createPhoneDriver(page, {language, outputDirectory}) {
  const translate = createTranslator(language);
  const findByRole = (role, name) =>
    page.getByRole(role, {name: translate(name, {nsSeparator: false})});

  return {
    page,
    pressButton: name => findByRole('button', name).last().click(),
    pressFirstButton: name => findByRole('button', name).first().click(),
    pressTab: name => findByRole('tab', name).click(),
    pressRadio: name => findByRole('radio', name).last().click(),
    goBack: () =>
      page
        .getByRole('button', {name: translate('common.back'), exact: true})
        .click(),
    fillField: (name, text) => findByRole('textbox', name).last().fill(text),
    selectOption: (name, value) =>
      findByRole('combobox', name).selectOption(value),
    waitForText: text =>
      page
        .getByText(translate(text, {nsSeparator: false}))
        .filter({visible: true})
        .first()
        .waitFor(),
    scrollToText: text =>
      page
        .getByText(translate(text))
        .filter({visible: true})
        .last()
        .evaluate(element => element.scrollIntoView({block: 'center'})),

    /** Calls a control of the stand-in services, for example `callControl('nfc.holdTag', tagId)`. */
    callControl: (name, ...args) =>
      page.evaluate(
        ([[service, method], values]) => {
          window.controls[service][method](...values);
        },
        [name.split('.'), args],
      ),

    async takeScreenshot(name) {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({path: path.join(outputDirectory, `${name}.png`)});
    },
  };
}
