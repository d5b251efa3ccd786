import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

type Props = { label?: string; error?: string; children: ReactNode };

/** A control with its label above and its error below. */
export function Labelled({ label, error, children }: Props) {
  useAnnouncement(error);
  return (
    <View style={styles.stack}>
      {label !== undefined && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 6 } });
