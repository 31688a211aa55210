/** Removes two differences between react-native-web and a phone. */
const PHONE_STYLES = `
  /* A covered screen keeps its layout. Without one, FlashList measures 0 and mounts every row. */
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }

  /* A focused text field shows a caret, and no ring. */
  #root :is(input, textarea) {
    outline: none;
  }
`;

export function applyPhoneStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);
}
