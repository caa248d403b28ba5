// Gives FlashList a viewport of 900 points and rows of 100. Import it before any module that imports FlashList.
import '@shopify/flash-list/jestSetup';

// In 2.0.2 that setup also replaces `FlashList` with an export that does not exist.
jest.dontMock('@shopify/flash-list');
