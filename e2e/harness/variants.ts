interface Variant {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  /** The status bar and the home indicator, in points. */
  insets: { top: number; bottom: number };
  fontScale: number;
}

const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

const VARIANTS: Record<string, Variant> = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  small: { ...PHONE, viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { ...PHONE, viewport: { width: 834, height: 1194 }, insets: { top: 24, bottom: 20 } },
  'large-text': { ...PHONE, fontScale: 2 },
  // The area that a keyboard of 260 points leaves on a 375x667 phone.
  keyboard: { ...PHONE, viewport: { width: 375, height: 407 }, insets: { top: 20, bottom: 0 } },
};

export const variantName = process.env.VARIANT ?? 'light';

if (!(variantName in VARIANTS)) {
  throw new Error(`VARIANT="${variantName}" is not one of ${Object.keys(VARIANTS).join(', ')}`);
}

export const variant = VARIANTS[variantName];
