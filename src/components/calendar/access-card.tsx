import { Linking } from "react-native";

import type { Permission } from "@/lib/calendar/gateway";
import { askForCalendar } from "@/lib/live/calendar";
import { useLook } from "@/lib/live/look";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { EmptyState } from "../ui/empty-state";

export function AccessCard({ permission }: { permission: Exclude<Permission, "granted"> }) {
  const { t } = useLook();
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
