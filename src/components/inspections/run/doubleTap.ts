/** How long a step ignores or absorbs the second tap of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
