import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ValueField } from "@/components/fields/ValueField";
import { FormScreen } from "@/components/layout/FormScreen";
import { PhotoField } from "@/components/photos/PhotoField";
import { Card } from "@/components/ui/Card";
import { TextLink } from "@/components/ui/TextLink";
import { cacheCase } from "@/lib/api/cacheUpdates";
import { type CaseResponse, submitCase } from "@/lib/api/generated";
import { needsSubmission } from "@/lib/cases/caseSelection";
import { playSuccessHaptic } from "@/lib/deviceActions";
import { formatIsoDate, formatNumericDate } from "@/lib/formatting";
import { useDateInput } from "@/lib/hooks/useDateInput";
import { useToday } from "@/lib/hooks/useToday";

const MAX_REFERENCE_LENGTH = 200;

export function SubmissionForm({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const today = useToday();
  const submissionDate = useDateInput(needsSubmission(summary) ? today : summary.submittedOn);
  const followUpDate = useDateInput(summary.followUpOn);
  const initialReference = summary.submissionReference ?? "";
  const [reference, setReference] = useState(initialReference);
  const [proofAttachmentId, setProofAttachmentId] = useState(summary.proofAttachmentId);
  const suggestedFollowUp = formatNumericDate(formatIsoDate(addMonths(parseISO(today), 1)));

  async function saveSubmission() {
    const submittedOn = submissionDate.isoDate ?? today;
    cacheCase(
      await submitCase(summary.id, { submittedOn, reference, proofAttachmentId, followUpOn: followUpDate.isoDate }),
    );
    playSuccessHaptic();
  }

  return (
    <FormScreen
      title={t("submission.title")}
      subtitle={summary.title}
      submitLabel={t(needsSubmission(summary) ? "case.markSubmitted" : "common.save")}
      isDirty={
        submissionDate.isDirty ||
        followUpDate.isDirty ||
        reference !== initialReference ||
        proofAttachmentId !== summary.proofAttachmentId
      }
      isValid={submissionDate.isValidOrEmpty && followUpDate.isValidOrEmpty}
      onSubmit={saveSubmission}
      onSubmitted={() => router.dismissTo(`/cases/${summary.id}/steps`)}
    >
      <Card>
        <ValueField label={t("submission.date")} hint={t("submission.dateHint")} {...submissionDate.inputProps} />
      </Card>
      <Card>
        <ValueField
          label={t("submission.reference")}
          hint={t("submission.referenceHint")}
          valueType="text"
          maxLength={MAX_REFERENCE_LENGTH}
          value={reference}
          onChange={setReference}
        />
      </Card>
      <PhotoField label={t("submission.proof")} attachmentId={proofAttachmentId} onChange={setProofAttachmentId} />
      <Card>
        <ValueField label={t("submission.followUp")} hint={t("submission.followUpHint")} {...followUpDate.inputProps} />
        <TextLink
          icon="alarm-outline"
          label={t("submission.inOneMonth")}
          onPress={() => followUpDate.inputProps.onChange(suggestedFollowUp)}
        />
      </Card>
    </FormScreen>
  );
}
