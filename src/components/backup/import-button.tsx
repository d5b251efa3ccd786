import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button, type ButtonKind } from "../ui/button";
import { pickBackup, runImport, type Preview } from "./import-flow";
import { ImportSheet } from "./import-sheet";
import { useProgress } from "./use-progress";

type Props = { kind?: ButtonKind; style?: StyleProp<ViewStyle> };

/** Pick, check, say what would happen, ask, and only then write. */
export function ImportButton({ kind = "soft", style }: Props) {
  const { tools, progress } = useProgress();
  const [preview, setPreview] = useState<Preview | void>();
  return (
    <>
      <Button
        kind={kind}
        icon={FileDown}
        label={tools.t("backup.import")}
        onPress={() => pickBackup(tools).then(setPreview)}
        style={style}
      />
      {preview && (
        <ImportSheet
          preview={preview}
          onClose={() => setPreview(undefined)}
          onChoose={(mode) => {
            setPreview(undefined);
            void runImport(preview, mode, tools);
          }}
        />
      )}
      {progress}
    </>
  );
}
