// Metro takes the source, whose gesture callbacks Babel turns into worklets. Jest would not.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// This keeps the `setImmediate` that it finds when it loads, which must not be one test's fake.
jest.requireActual("react-native-gesture-handler/src/ghQueueMicrotask");
