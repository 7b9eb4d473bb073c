let loading: Promise<void> | undefined;

/**
 * Loads the bundle that the lazily loaded screens have in common; no `import()` works before it. The web build
 * names it in the page without running it, so that the first frame does not wait for it.
 */
export const sharedCodeLoaded = (): Promise<void> =>
  (loading ??= new Promise((resolve) => {
    const src = document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;
    if (!src) return resolve();
    // After a failure, each screen that needs it reports the fault itself.
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: resolve, onerror: resolve }),
    );
  }));
