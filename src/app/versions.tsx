import { SettingsPage } from "@/components/settings/info-page";
import { VersionList } from "@/components/versions/version-list";

export default function VersionsRoute() {
  return (
    <SettingsPage>
      <VersionList />
    </SettingsPage>
  );
}
