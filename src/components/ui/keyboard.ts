export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardProvider,
  useKeyboardState,
} from "react-native-keyboard-controller";
