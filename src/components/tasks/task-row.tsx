import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { Task } from "@/lib/records/task";
import { RADIUS } from "@/lib/theme";

import { Checkable } from "../ui/checkable";
import { Icon } from "../ui/icon";
import { themedStyles } from "../ui/styles";
import { Touchable } from "../ui/touchable";
import { openTask } from "./open-task";
import { TaskWords, useTaskFacts } from "./task-words";
import { useTaskActions } from "./use-task-actions";

const SWIPE_DISTANCE = 110;

/** The box ticks, the words open the editor, and a swipe to the left deletes. */
export function TaskRow({ task }: { task: Task }) {
  const styles = useStyles();
  const facts = useTaskFacts(task);
  const { setDone, remove } = useTaskActions();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser the end of a drag is also a click on the row.
  const isSwiping = useRef(false);

  async function swipeAway() {
    if (!(await remove(task.id))) swipeable.current?.close();
  }

  return (
    <Swipeable
      // The list reuses rows, and the next task must not inherit a swipe.
      key={task.id}
      ref={swipeable}
      rightThreshold={SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => void (isSwiping.current = true)}
      onSwipeableClose={() => void (isSwiping.current = false)}
      onSwipeableWillOpen={() => void swipeAway()}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon icon={Trash} tone="page" size={24} />
        </View>
      )}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.row}
    >
      <Checkable
        label={task.title}
        checked={task.done}
        onChange={(done) => isSwiping.current || setDone(task.id, done)}
        style={styles.box}
      />
      <Touchable
        aria-label={facts.spoken}
        onPress={() => isSwiping.current || openTask(task.id)}
        style={styles.opener}
      >
        <TaskWords task={task} facts={facts} />
      </Touchable>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    marginBottom: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  row: { flexDirection: "row", backgroundColor: palette.card },
  box: { minHeight: 52, justifyContent: "center", paddingStart: 16, paddingEnd: 12 },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    paddingEnd: 16,
  },
  behind: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingEnd: 20,
    backgroundColor: palette.danger,
  },
}));
