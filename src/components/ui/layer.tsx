import { usePathname } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import { Concealed, useHasBeenVisible } from "./concealed";
import { isStrayTap } from "./stray-tap";
import { themedStyles } from "./styles";

type Props = { label: string; onClose: () => void; children: ReactNode };

/** Dims the whole window, tab bar and editors included, and shows its children on top. */
export function Layer(props: Props) {
  return useHasBeenVisible() && <OpenLayer {...props} />;
}

function OpenLayer({ label, onClose, children }: Props) {
  const styles = useStyles();
  useEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);

  // It belongs to the screen that it opened on, which a link or the browser's Back can take away.
  const path = usePathname();
  const [openedOn] = useState(path);
  useEffect(() => {
    if (path !== openedOn) onClose();
  }, [path, openedOn, onClose]);

  const content = (
    <GestureHandlerRootView>
      <Concealed>
        <View collapsable={false} style={styles.scrim} onAccessibilityEscape={onClose}>
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={(tap) => isStrayTap(tap, "scrim") || onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </Concealed>
    </GestureHandlerRootView>
  );

  // iOS presents one view controller at a time: a `Modal` could not open over an editor, and
  // would collide with an editor or a share sheet that comes or goes right after it.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
}));
