import { render } from "expo-router/testing-library";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { TimeField } from "@/components/dates/time-field";
import { Providers } from "@/components/shell/providers";

import { press } from "./app";
import { confirmTime, turnTo } from "./pickers";

function formWith(onChange: (time: string) => void) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Providers>
        <TimeField label="Time" value="09:00" onChange={onChange} />
      </Providers>
    </SafeAreaInsetsContext>
  );
}

test("the picker keeps its hands when the form behind it renders again", async () => {
  const [first, latest] = [jest.fn(), jest.fn()];
  const { rerender } = render(formWith(first));
  await press("Time, 09:00");
  await turnTo("23:45");
  rerender(formWith(latest));
  await confirmTime();
  expect([first.mock.calls, latest.mock.calls]).toEqual([[], [["23:45"]]]);
});
