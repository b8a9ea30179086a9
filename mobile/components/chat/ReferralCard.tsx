import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { Referral } from "@/lib/api/generated";
import { pickRecords, useCatalog } from "@/lib/catalog/catalog";
import { openUrl } from "@/lib/deviceActions";

export function ReferralCard({ referral: { reason, helpServiceCodes }, text }: { referral: Referral; text?: string }) {
  const { t } = useTranslation();
  const helpServices = pickRecords(useCatalog().helpServices, helpServiceCodes);
  return (
    <Notice tone={reason === "urgent" ? "error" : "warning"} title={t(`referral.${reason}`)} text={text}>
      {helpServices.map(({ code, name, description, url, phone }) => (
        <Column key={code}>
          <TextLink icon="open-outline" label={name} onPress={() => openUrl(url)} />
          <Text variant="detail">{description}</Text>
          {phone !== null && (
            <TextLink
              icon="call-outline"
              label={t("referral.call", { phone })}
              onPress={() => openUrl(`tel:${phone.replace(/\s/g, "")}`)}
            />
          )}
        </Column>
      ))}
    </Notice>
  );
}
