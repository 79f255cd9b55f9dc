import { expect } from 'vitest';

expect.extend({
  toBeApiError(response, expectedStatus, expectedCode) {
    return {
      pass: response.status === expectedStatus && response.body.error?.code === expectedCode,
      message: () => `expected ${expectedStatus} ${expectedCode}, received ${response.status} ${response.text}`,
    };
  },
});
