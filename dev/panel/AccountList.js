import {useState} from 'react';
import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../demoData/index.mjs';

const MAIN_ACCOUNT_COUNT = 4;

function fillInput(input, text) {
  // React ignores an assignment to `input.value`; the prototype's setter is what typing uses.
  Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
  input.dispatchEvent(new Event('input', {bubbles: true}));
}

function getInitials(name) {
  return name
    .split(' ')
    .map(word => word[0])
    .join('');
}

export function AccountList({frameRef}) {
  const [isFormMissing, setIsFormMissing] = useState(false);

  function fillSignInForm(username) {
    const phoneDocument = frameRef.current.contentDocument;
    const usernameInput = phoneDocument.querySelector(
      '[autocomplete=username]',
    );
    const passwordInput = phoneDocument.querySelector(
      '[autocomplete$=password]',
    );
    setIsFormMissing(!usernameInput);
    if (usernameInput) {
      fillInput(usernameInput, username);
      fillInput(passwordInput, DEMO_PASSWORD);
      passwordInput.focus();
    }
  }

  const buttons = DEMO_ACCOUNTS.map(({username, name, description}) => (
    <button
      key={username}
      className="account"
      onClick={() => fillSignInForm(username)}>
      <span className="avatar" aria-hidden>
        {getInitials(name)}
      </span>
      <span>
        {username}
        <small>{description}</small>
      </span>
    </button>
  ));

  return (
    <>
      {buttons.slice(0, MAIN_ACCOUNT_COUNT)}
      <details>
        <summary>More accounts</summary>
        {buttons.slice(MAIN_ACCOUNT_COUNT)}
      </details>
      <p>
        Click an account to fill the form. The password is{' '}
        <code>{DEMO_PASSWORD}</code>.
      </p>
      {isFormMissing && (
        <p className="failure" role="alert">
          Sign out in the app first.
        </p>
      )}
    </>
  );
}
