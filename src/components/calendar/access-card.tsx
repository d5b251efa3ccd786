import { Linking } from "react-native";

import type { Permission } from "@/lib/calendar/gateway";
import { askForCalendar } from "@/lib/live/calendar";
import { useI18n } from "@/lib/live/i18n";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";

export function AccessCard({ permission }: { permission: Exclude<Permission, "granted"> }) {
  const { t } = useI18n();
  if (permission === "unavailable") {
    return (
      <EmptyState
        sticker="deadline"
        title={t("calendar.phoneTitle")}
        message={t("calendar.phone")}
      />
    );
  }
  return (
    <Card style={{ padding: 0 }}>
      <EmptyState
        sticker="deadline"
        title={t("calendar.accessTitle")}
        message={t("calendar.access")}
      >
        {permission !== "blocked" && (
          <Button label={t("calendar.allow")} onPress={askForCalendar} />
        )}
        {permission !== "unasked" && (
          <Button
            kind={permission === "blocked" ? "solid" : "soft"}
            label={t("calendar.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        )}
      </EmptyState>
    </Card>
  );
}
