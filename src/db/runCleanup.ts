/** Runs a step that loses no data when it fails, and logs the failure instead of rejecting. */
export async function runCleanup(description: string, step: () => Promise<void>): Promise<void> {
  try {
    await step();
  } catch (error) {
    console.warn(`Failed to ${description}`, error);
  }
}
