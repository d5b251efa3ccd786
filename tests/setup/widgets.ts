import { NativeModules } from "react-native";

import { androidWidgetModule, extensionStorageModule, homeScreen } from "../fakes/widgets";

NativeModules.AndroidWidget = androidWidgetModule;
globalThis.expo.modules.ExtensionStorage = extensionStorageModule;

beforeEach(() => homeScreen.reset());
