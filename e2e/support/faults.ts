/** From the next launch, `methodName` throws for keys with `keyPrefix` until `removeFault` is called. */
export function injectStorageFault(page, methodName, keyPrefix = 'kunang.') {
  return page.addInitScript(
    ([name, prefix]) => {
      const method = Storage.prototype[name];
      Storage.prototype[name] = function runFaultyMethod(key, value) {
        if (key.startsWith(prefix) && !sessionStorage.isFaultRemoved)
          throw new Error(`${name} failed`);
        return method.call(this, key, value);
      };
    },
    [methodName, keyPrefix],
  );
}

/** From the next launch, Child Home throws "injected render error" until `removeFault` is called. */
export function injectRenderFault(page) {
  // Child Home calls Date.UTC while it renders the streak.
  return page.addInitScript(() => {
    const { UTC } = Date;
    Date.UTC = (...dateParts) => {
      if (!sessionStorage.isFaultRemoved) throw new Error('injected render error');
      return UTC(...dateParts);
    };
  });
}

export function removeFault(page) {
  return page.evaluate(() => (sessionStorage.isFaultRemoved = 'true'));
}

/** Every later print fails. The stand-in prints in a new frame, so no launch is needed. */
export function injectPrintFault(page) {
  return page.addInitScript(() => {
    window.print = () => {
      throw new Error('No print service');
    };
  });
}
