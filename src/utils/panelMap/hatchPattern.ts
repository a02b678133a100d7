/** The repeating tile of diagonal lines that marks a damaged panel, on screen and on paper. */
export const HATCH_PATTERN = {
  size: 10,
  path: 'M-2 2 2-2M0 10 10 0M8 12 12 8',
  color: '#F4A6A0',
  strokeWidth: 2,
};
