/** Waits for something that happens in the background. */
export async function until(isSo: () => unknown): Promise<void> {
  const deadline = Date.now() + 30_000;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Never happened: ${isSo}`);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
}
