// A test that expects an error asserts on `console.error` and then clears the mock.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
  jest.spyOn(console, 'error').mockClear().mockImplementation();
});

afterEach(() => {
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
