// Testing Library's own clean-up waits for a macrotask first. A toast's animation or a list's
// timer then updates the screen outside `act`. This hook is registered earlier, so it runs first.
afterEach(() => {
  // A top-level import would load React Native before a test file's mocks.
  require('@testing-library/react-native/pure').cleanup();
});
