import {isBlank, MAX_NAME_LENGTH} from '@trapline/domain';

const MIN_PASSWORD_LENGTH = 8;
const CONTROL_CHARACTER = /\p{Cc}/u;

export const PASSWORD_REQUIREMENT = `A password must have ${MIN_PASSWORD_LENGTH} to ${MAX_NAME_LENGTH} characters on one line`;

export function isValidPassword(password) {
  return (
    !isBlank(password) &&
    password.length >= MIN_PASSWORD_LENGTH &&
    password.length <= MAX_NAME_LENGTH &&
    !CONTROL_CHARACTER.test(password)
  );
}
