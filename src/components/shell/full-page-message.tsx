import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "../ui/empty-state";
import { themedStyles } from "../ui/styles";

type Props = { title: string; message: string; children?: ReactNode };

export function FullPageMessage({ title, message, children }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState sticker="tea" level={1} title={title} message={message}>
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, justifyContent: "center" },
}));
