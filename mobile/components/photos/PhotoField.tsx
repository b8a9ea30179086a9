import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";

import { PhotoButtons } from "./PhotoButtons";
import { PhotoRow } from "./PhotoRow";

type Props = { label: string; attachmentId: string | null; onChange: (attachmentId: string | null) => void };

export function PhotoField({ label, attachmentId, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormField label={label} hint={attachmentId && t("photos.replaceHint")}>
        {attachmentId !== null && (
          <PhotoRow label={t("photos.photo")} attachmentId={attachmentId} onRemove={() => onChange(null)} />
        )}
        <PhotoButtons onUploaded={onChange} />
      </FormField>
    </Card>
  );
}
