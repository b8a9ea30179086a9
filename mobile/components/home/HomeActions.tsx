import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useConversationStore } from "@/lib/store/conversationStore";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

const MIN_LENS_WIDTH = 160;

const LENSES = [
  { name: "formLens", icon: "scan-outline", path: "/form-lens" },
  { name: "letterLens", icon: "mail-open-outline", path: "/letter-lens" },
] as const;

export function HomeActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const newCaseId = useConversationStore((state) => state.newCaseId);
  return (
    <Column gap="sm">
      <Button
        icon="chatbubbles-outline"
        label={t("home.newConversation")}
        disabled={!isOnline}
        onPress={() => router.push(`/cases/${newCaseId}`)}
      />
      <Row wrap align="stretch">
        {LENSES.map(({ name, icon, path }) => (
          <Touchable
            key={name}
            disabled={!isOnline}
            onPress={() => router.push(path)}
            style={[styles.lens, !isOnline && styles.disabled]}
          >
            <IconTile icon={icon} />
            <Column fill>
              <Text variant="detailStrong">{t(`${name}.title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`${name}.purpose`)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  lens: {
    flexGrow: 1,
    flexBasis: MIN_LENS_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.5 },
}));
