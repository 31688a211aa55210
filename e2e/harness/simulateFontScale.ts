interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
  stateNode: unknown;
}

/**
 * Runs in the page. react-native-web ignores the font scale, so this scales each text element as a
 * phone would, and honours `allowFontScaling` and `maxFontSizeMultiplier` on its React component.
 */
export function simulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  function getMultiplier(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) {
        return 1;
      }
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  function scaleNewElements(): void {
    const selector = '[dir="auto"], span[style*="font-size"], input, textarea';
    const measurements = [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = getMultiplier(element);
      scaledElements.add(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') {
        element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      }
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
