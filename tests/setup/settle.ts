import { cleanup } from "@testing-library/react-native";

import { phone } from "../fakes/phone";

// The next test starts with new timers. Background work that still waited on these, such as the
// safety copy, would block its queue for good.
afterEach(async () => {
  cleanup();
  const { delayMs } = phone.storage;
  phone.storage.delayMs = 0;
  await jest.advanceTimersByTimeAsync(delayMs + 100);
});
