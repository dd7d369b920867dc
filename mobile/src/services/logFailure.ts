/** For a side effect whose failure must not stop its caller, such as a write to a full disk during a trip. */
export async function logFailure(operationName: string, operation: Promise<unknown>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}
