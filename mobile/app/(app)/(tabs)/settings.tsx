import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Screen } from "@/components/layout/Screen";
import { PreferenceSection } from "@/components/settings/PreferenceSection";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useSignOut } from "@/lib/session/useSignOut";
import { useDataExports } from "@/lib/settings/useDataExports";
import { useSessionStore } from "@/lib/store/sessionStore";

const EXPORTS = [
  { name: "dossierExport", icon: "document-text-outline" },
  { name: "archiveExport", icon: "archive-outline" },
] as const;

export default function SettingsScreen() {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.session?.email ?? "");
  const isOnline = useIsOnline();
  const dataExports = useDataExports();
  const confirmSignOut = useSignOut();

  return (
    <Screen title={t("tabs.settings")} leading="logo">
      <Content>
        <ListGroup>
          <ListRow
            title={t("settings.signedIn")}
            subtitle={email}
            leading={<IconTile icon="person" color="primary" backgroundColor="heroBackground" />}
          />
        </ListGroup>
        <PreferenceSection />
        <Section title={t("settings.data")}>
          <ListGroup>
            <ListRow
              title={t("privacy.title")}
              subtitle={t("settings.privacyHint")}
              leading={<Icon name="shield-checkmark-outline" />}
              onPress={() => router.push("/privacy")}
            />
            {EXPORTS.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`settings.${name}.title`)}
                subtitle={t(dataExports[name].isPending ? "settings.preparing" : `settings.${name}.hint`)}
                leading={<Icon name={icon} />}
                trailing={<Icon name="share-outline" />}
                disabled={!isOnline || dataExports[name].isPending}
                onPress={dataExports[name].mutate}
              />
            ))}
          </ListGroup>
        </Section>
        <Section title={t("settings.account")}>
          <ListGroup>
            <ListRow title={t("settings.signOut")} leading={<Icon name="log-out-outline" />} onPress={confirmSignOut} />
            <ListRow
              title={t("deletion.title")}
              titleColor="error"
              leading={<Icon name="trash-outline" color="error" />}
              onPress={() => router.push("/delete-data")}
            />
          </ListGroup>
        </Section>
        <Disclaimer />
      </Content>
    </Screen>
  );
}
