import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { ScanResponse } from "@/lib/api/generated";
import { useScanUpdate } from "@/lib/scans/useScanUpdate";

import { Quote } from "./Quote";

export function ScamNotice({ scan: { id, scamWarning, isMarkedGenuine } }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const update = useScanUpdate(id);
  const toggleGenuine = () => update.mutate({ isMarkedGenuine: !isMarkedGenuine });

  if (isMarkedGenuine) {
    return (
      <Notice tone="warning" text={t("scam.markedGenuine")}>
        <TextLink label={t("scam.undo")} onPress={toggleGenuine} />
      </Notice>
    );
  }
  if (!scamWarning) return null;
  return (
    <Notice tone="error" title={t("scam.title")}>
      <Column gap="md">
        <Text variant="detail">{t("scam.text")}</Text>
        {scamWarning.reasons.map(({ reason, evidence }, index) => (
          <Column key={index}>
            <Text variant="detailStrong">{t(`scam.reasons.${reason}`)}</Text>
            <Quote text={evidence.quote} />
          </Column>
        ))}
      </Column>
      <TextLink color="error" label={t("scam.markGenuine")} onPress={toggleGenuine} />
    </Notice>
  );
}
