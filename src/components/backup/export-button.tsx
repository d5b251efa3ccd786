import FileUp from "lucide-react-native/icons/file-up";
import type { StyleProp, ViewStyle } from "react-native";

import { Button, type ButtonKind } from "../ui/button";
import { runExport } from "./export-flow";
import { useProgress } from "./use-progress";

export function ExportButton({ kind, style }: { kind?: ButtonKind; style?: StyleProp<ViewStyle> }) {
  const { tools, progress } = useProgress();
  return (
    <>
      <Button
        kind={kind}
        icon={FileUp}
        label={tools.t("backup.export")}
        onPress={() => runExport(tools)}
        style={style}
      />
      {progress}
    </>
  );
}
