const TEXT_SCALE = 2;

/** Runs in the page. Returns a function that restores the sizes. */
function scaleText(requestedScale) {
  /** react-native-web drops the props that limit scaling, so they are read from React's tree. */
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
    }
    return requestedScale;
  }

  const entries = [...document.querySelectorAll('[dir], [dir] > span, input')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length) => `${parseFloat(length) * getScale(element)}px`;
    return {
      style: element.style,
      originalSizes: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      scaledSizes: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
    };
  });
  for (const { style, scaledSizes } of entries) Object.assign(style, scaledSizes);
  return () => entries.forEach(({ style, originalSizes }) => Object.assign(style, originalSizes));
}

/** Scales the mounted text while `runSteps` runs, as a phone's 200% text size does. */
export async function runWithLargeText(page, runSteps) {
  const restoreHandle = await page.evaluateHandle(scaleText, TEXT_SCALE);
  await runSteps();
  await restoreHandle.evaluate((restoreSizes) => restoreSizes());
}
