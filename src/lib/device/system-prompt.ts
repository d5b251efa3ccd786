let showing = 0;

/**
 * Wraps a call that opens a share sheet, a picker or a permission prompt. The phone reports these
 * as leaving the app, and the lock must not take them for that.
 */
export async function withSystemPrompt<Value>(show: () => Promise<Value>): Promise<Value> {
  showing += 1;
  try {
    return await show();
  } finally {
    showing -= 1;
  }
}

export function isSystemPromptShowing(): boolean {
  return showing > 0;
}
