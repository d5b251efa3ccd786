import FileDown from "lucide-react-native/icons/file-down";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "../ui/button";
import { runImport } from "./import-flow";
import { useProgress } from "./use-progress";

export function ImportButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { tools, progress } = useProgress();
  return (
    <>
      <Button
        kind="soft"
        icon={FileDown}
        label={tools.t("backup.import")}
        onPress={() => runImport(tools)}
        style={style}
      />
      {progress}
    </>
  );
}
