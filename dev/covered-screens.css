/*
 * On a phone a covered screen keeps its layout and takes no focus. In a browser the navigators either
 * remove it from layout, which makes FlashList measure every row as 0 high, or leave it focusable.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}
