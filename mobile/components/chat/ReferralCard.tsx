import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { Referral } from "@/lib/api/generated";
import { pickRecords, useCatalog } from "@/lib/catalog/catalog";
import { openUrl } from "@/lib/deviceActions";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

export function ReferralCard({ referral: { reason, helpServiceCodes }, text }: { referral: Referral; text?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const helpServices = pickRecords(useCatalog().helpServices, helpServiceCodes);
  const isUrgent = reason === "urgent";
  const tone = isUrgent ? "error" : "warning";
  return (
    <Card accent={tone} variant={isUrgent ? "error" : "plain"}>
      <Row>
        <Icon name="help-buoy-outline" color={tone} />
        <Text variant="bodyStrong" color={tone}>
          {t(`referral.${reason}`)}
        </Text>
      </Row>
      {!!text && <Text variant="detail">{text}</Text>}
      {helpServices.map(({ code, name, description, url, phone }, index) => {
        const isMainAction = isUrgent && index === 0;
        const linkProps = { icon: "open-outline", label: name, onPress: () => openUrl(url) } as const;
        return (
          <Column key={code} style={!isMainAction && styles.service}>
            {isMainAction ? <Button variant="destructive" {...linkProps} /> : <TextLink {...linkProps} />}
            <Text variant="caption" style={isMainAction ? styles.buttonDescription : styles.linkDescription}>
              {description}
            </Text>
            {phone !== null && (
              <TextLink
                icon="call-outline"
                label={t("referral.call", { phone })}
                onPress={() => openUrl(`tel:${phone.replace(/\s/g, "")}`)}
              />
            )}
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  service: { borderTopWidth: 1, borderTopColor: colors.outline },
  buttonDescription: { marginTop: spacing.sm },
  linkDescription: { marginTop: -spacing.sm },
}));
