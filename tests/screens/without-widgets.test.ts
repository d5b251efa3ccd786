import { NativeModules } from "react-native";

import { homeScreen } from "../fakes/widgets";
import { launch, press, stored, type, wait } from "./app";

test("the app starts and saves without the widgets' native modules, as in Expo Go", async () => {
  delete NativeModules.AndroidWidget;
  delete globalThis.expo.modules.ExtensionStorage;
  homeScreen.placed = ["DiaryWidget"];
  jest.requireActual("@/lib/device/widgets/task").registerWidgetTask();

  await launch();
  await type("One line", "Rainy but calm");
  await press("Save");
  await wait(1000);
  expect((await stored()).entries["2027-01"]).toMatchObject([{ summary: "Rainy but calm" }]);
  expect([...homeScreen.drawings, ...homeScreen.defaults]).toEqual([]);
});
