import { createCell } from "../cell";

/** Counts the requests for Today's line to take focus. */
export const lineFocusRequests = createCell(0);
