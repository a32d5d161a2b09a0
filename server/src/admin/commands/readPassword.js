import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {ApiError} from '../../errors.js';

async function promptForPassword() {
  // With no output stream, a terminal interface does not echo what is typed.
  const terminal = createInterface({input: process.stdin, terminal: true});
  const lines = terminal[Symbol.asyncIterator]();

  async function readLine(prompt) {
    process.stderr.write(prompt);
    const {value, done} = await lines.next();
    process.stderr.write('\n');
    if (done) {
      throw new ApiError('invalid_request', 'No password was entered');
    }
    return value;
  }

  try {
    const password = await readLine('New password: ');
    if (password !== (await readLine('Repeat the password: '))) {
      throw new ApiError('invalid_request', 'The two passwords differ');
    }
    return password;
  } finally {
    terminal.close();
  }
}

/** Prompts twice on a terminal; otherwise reads one line of standard input. */
export async function readPassword() {
  if (process.stdin.isTTY) {
    return promptForPassword();
  }
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}
