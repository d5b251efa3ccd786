import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Storage } from "../ports";

export const deviceStorage: Storage = AsyncStorage;
