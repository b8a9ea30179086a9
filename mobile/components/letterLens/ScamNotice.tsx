import { useTranslation } from "react-i18next";

import { Column } from "@/components/ui/Flex";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { Evidence, ScanResponse } from "@/lib/api/generated";
import { useScanUpdate } from "@/lib/scans/useScanUpdate";

import { Quote } from "./Quote";

function isSamePassage(first: Evidence, second: Evidence | undefined): boolean {
  return (
    first.pageIndex === second?.pageIndex &&
    first.regions.some(({ y }) => second.regions.some((region) => region.y === y))
  );
}

export function ScamNotice({ scan: { id, scamWarning, isMarkedGenuine } }: { scan: ScanResponse }) {
  const { t } = useTranslation();
  const updateMutation = useScanUpdate(id);
  const toggleGenuine = () => updateMutation.mutate({ isMarkedGenuine: !isMarkedGenuine });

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
      <Column gap="sm">
        <Text variant="detail">{t("scam.text")}</Text>
        {scamWarning.reasons.map(({ reason, evidence }, index, findings) => (
          <Column key={index} gap="xs">
            <Text variant="detailStrong">{t(`scam.reasons.${reason}`)}</Text>
            {!isSamePassage(evidence, findings[index + 1]?.evidence) && <Quote text={evidence.quote} />}
          </Column>
        ))}
      </Column>
      <TextLink color="error" label={t("scam.markGenuine")} onPress={toggleGenuine} />
    </Notice>
  );
}
