import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createCell } from "@/lib/cell";
import { useCell } from "@/lib/live/hooks";
import { useI18n } from "@/lib/live/i18n";
import { GUTTER } from "@/lib/theme";

import { Button, type ButtonKind } from "./button";
import { Layer } from "./layer";
import { ScrollingText } from "./scrolling-text";
import { themedStyles } from "./styles";
import { Text } from "./text";

type Question<Value> = {
  title: string;
  message?: string;
  choices: readonly { value: Value; label: string; kind?: ButtonKind }[];
  /** The words for backing out, if not "Cancel". */
  cancel?: string;
};

type OpenQuestion = Question<() => void> & { onCancel: () => void };

const shown = createCell<OpenQuestion | undefined>(undefined);

/** Resolves with the chosen value, or with `undefined` if the user backs out. */
export function ask<const Value>(question: Question<Value>): Promise<Value | undefined> {
  shown.get()?.onCancel();
  return new Promise((resolve) => {
    function answer(value: Value | undefined) {
      shown.set(undefined);
      resolve(value);
    }
    shown.set({
      ...question,
      choices: question.choices.map((choice) => ({ ...choice, value: () => answer(choice.value) })),
      onCancel: () => answer(undefined),
    });
  });
}

/** Asks before something is destroyed. `action` names it on the button. */
export async function confirm(question: {
  title: string;
  message?: string;
  action: string;
}): Promise<boolean> {
  const choices = [{ value: true, label: question.action, kind: "danger" as const }];
  return (await ask({ ...question, choices })) === true;
}

export function DialogHost() {
  const question = useCell(shown, (value) => value);
  return question && <Dialog key={question.title} question={question} />;
}

function Dialog({ question }: { question: OpenQuestion }) {
  const { t } = useI18n();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Layer label={question.title} onClose={question.onCancel}>
      <View
        pointerEvents="box-none"
        style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <View style={styles.dialog}>
          <ScrollingText contentStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="heading">
              {question.title}
            </Text>
            {question.message !== undefined && <Text tone="muted">{question.message}</Text>}
          </ScrollingText>
          {/* The safe answer comes first for the keyboard, and sits last on the screen. */}
          <View style={styles.answers}>
            <Button
              kind="neutral"
              label={question.cancel ?? t("common.cancel")}
              onPress={question.onCancel}
            />
            <View style={styles.choices}>
              {question.choices.map(({ value, label, kind }) => (
                <Button key={label} kind={kind} label={label} onPress={value} />
              ))}
            </View>
          </View>
        </View>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, justifyContent: "center", paddingHorizontal: GUTTER, paddingVertical: 12 },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    backgroundColor: palette.card,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  content: { gap: 8, padding: GUTTER, paddingBottom: 8 },
  answers: {
    flexDirection: "column-reverse",
    gap: 8,
    padding: GUTTER,
    paddingTop: 14,
  },
  choices: { gap: 8 },
}));
