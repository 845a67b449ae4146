/** Resolves after the next frame, so that a spinner is on screen before work blocks the thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
