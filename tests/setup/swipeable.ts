// Metro takes the source, whose gesture callbacks Babel turns into worklets. Jest would not.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
