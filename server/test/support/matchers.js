import {expect} from 'vitest';

expect.extend({
  toBeApiError(response, status, code) {
    const actual = {status: response.status, code: response.body.error?.code};
    return {
      pass: actual.status === status && actual.code === code,
      message: () =>
        `Expected ${status} ${code}; received ${response.status} ${response.text}`,
      actual,
      expected: {status, code},
    };
  },
});
