import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

/**
 * Memoizes the latest result only. The default memoizer keeps one result per
 * distinct primitive argument, which leaks with a time or a search text.
 */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
