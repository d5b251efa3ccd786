// Metro takes the source, whose gesture callbacks Babel turns into worklets. Jest would not.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// These keep the `setImmediate` that they find when they load, which must not be one test's fake.
jest.requireActual("react-native-gesture-handler/src/ghQueueMicrotask");
jest.requireActual("react-native-gesture-handler/lib/commonjs/ghQueueMicrotask");
