import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LinkRow } from "@/components/ui/LinkRow";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { CaseResponse } from "@/lib/api/generated";
import { needsSubmission } from "@/lib/cases/caseSelection";
import { formatNumericDate } from "@/lib/formatting";

export function SubmissionCard({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const { id, submittedOn, submissionReference, followUpOn, proofAttachmentId } = summary;
  if (!submittedOn) return null;
  return (
    <Notice tone="success" title={t("submission.submittedOn", { date: formatNumericDate(submittedOn) })}>
      {submissionReference !== null && (
        <Text variant="detail" selectable>
          {t("submission.referenceValue", { reference: submissionReference })}
        </Text>
      )}
      {followUpOn !== null && (
        <Text variant="detail">{t("submission.followUpOn", { date: formatNumericDate(followUpOn) })}</Text>
      )}
      <LinkRow>
        {proofAttachmentId !== null && (
          <TextLink
            icon="image-outline"
            label={t("submission.viewProof")}
            onPress={() => router.push(`/photos/${proofAttachmentId}`)}
          />
        )}
        <TextLink
          icon="create-outline"
          label={t(needsSubmission(summary) ? "submission.replied" : "common.edit")}
          onPress={() => router.push(`/cases/${id}/submission`)}
        />
      </LinkRow>
    </Notice>
  );
}
