import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "./icon";
import { pick, themedStyles } from "./styles";

// The padding below the last line need not be scrolled to.
const SLACK = 8;

type Props = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** Text on a card. If it does not fit, a line marks where it is cut, with an arrow until its end. */
export function ScrollingText({ contentStyle, children }: Props) {
  const styles = useStyles();
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hidden = contentHeight - height - SLACK;
  const cut = hidden > 0;

  return (
    <View style={styles.frame}>
      <ScrollView
        testID="scrolling-text"
        persistentScrollbar
        tabIndex={cut ? 0 : undefined}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, measured) => setContentHeight(measured)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
        style={styles.scroll}
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      <View style={pick(styles, "edge", { cut })}>
        {cut && offset < hidden && (
          <View testID="more-below" pointerEvents="none" style={styles.more}>
            <Icon icon={ChevronDown} tone="accentInk" size={18} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexShrink: 1 },
  scroll: { flexGrow: 0 },
  edge: { height: 1, alignItems: "center" },
  cut: { backgroundColor: palette.hairline },
  more: {
    position: "absolute",
    top: -12,
    paddingHorizontal: 12,
    paddingVertical: 2,
    borderRadius: 11,
    backgroundColor: palette.wash,
  },
}));
