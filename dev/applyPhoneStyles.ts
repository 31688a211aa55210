/** Removes the differences between react-native-web and a phone. */
const PHONE_STYLES = `
  /* A covered screen keeps its layout. Without one, FlashList measures 0 and mounts every row. */
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }

  /* A view that takes no touches passes none to its descendants. */
  #root [aria-hidden='true'] [role='dialog'] * {
    pointer-events: none !important;
  }

  /* A focused text field shows a caret, and no ring. */
  #root :is(input, textarea) {
    outline: none;
  }

  /* A multiline field grows with its text. */
  #root textarea {
    field-sizing: content;
  }
`;

export function applyPhoneStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);
}
