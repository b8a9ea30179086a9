import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ValueField } from "@/components/fields/ValueField";
import { FormScreen } from "@/components/layout/FormScreen";
import { Card } from "@/components/ui/Card";
import { cacheCase } from "@/lib/api/cacheUpdates";
import { type CaseResponse, updateCase } from "@/lib/api/generated";
import { useDateInput } from "@/lib/hooks/useDateInput";

const MAX_TITLE_LENGTH = 80;

export function CaseEditor({ summary }: { summary: CaseResponse }) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(summary.title);
  const deadline = useDateInput(summary.deadline);
  const isRenamed = title !== summary.title;

  async function saveCase() {
    // Untouched fields are not sent: an automatic title follows the language, and a deadline may have changed since.
    cacheCase(
      await updateCase(summary.id, {
        title: isRenamed ? title.trim() || null : undefined,
        deadline: deadline.isDirty ? deadline.isoDate : undefined,
      }),
    );
  }

  return (
    <FormScreen
      title={t("case.edit")}
      isDirty={isRenamed || deadline.isDirty}
      isValid={deadline.isValidOrEmpty}
      onSubmit={saveCase}
    >
      <Card>
        <ValueField
          label={t("case.titleLabel")}
          valueType="text"
          maxLength={MAX_TITLE_LENGTH}
          value={title}
          onChange={setTitle}
        />
      </Card>
      <Card>
        <ValueField label={t("case.deadlineLabel")} hint={t("case.deadlineHint")} {...deadline.inputProps} />
      </Card>
    </FormScreen>
  );
}
