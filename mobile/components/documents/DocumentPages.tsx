import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DossierValueField } from "@/components/dossier/DossierValueField";
import { ValueField } from "@/components/fields/ValueField";
import { PhotoButtons } from "@/components/photos/PhotoButtons";
import { PhotoRow } from "@/components/photos/PhotoRow";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import type { DocumentType } from "@/lib/api/generated";
import { useCatalog } from "@/lib/catalog/catalog";
import { addDocumentPage, type DocumentPage, listDocumentPages, saveIssueDate } from "@/lib/documents/storedDocument";
import { useDossier } from "@/lib/dossier/dossier";
import { deleteEntry } from "@/lib/dossier/dossierEdits";
import { requestConfirmation } from "@/lib/store/confirmationStore";

function IssueDateField({ code, storedValue }: { code: string; storedValue: string }) {
  const { t } = useTranslation();
  const dossier = useDossier();
  const [text, setText] = useState(storedValue);

  function changeDate(value: string) {
    setText(value);
    saveIssueDate(dossier, code, value);
  }

  return (
    <ValueField
      isSaved
      label={t("documents.issueDate")}
      hint={t("documents.issueDateHint")}
      valueType="date"
      value={text}
      onChange={changeDate}
    />
  );
}

/** A document's photos and date. Each change is saved to the dossier at once. */
export function DocumentPages({ type }: { type: DocumentType }) {
  const { t } = useTranslation();
  const dossier = useDossier();
  const expiryKey = useCatalog().dossierKeys.get(type.expiryKey);
  const pages = listDocumentPages(dossier, type.code);

  function confirmRemoval(page: DocumentPage) {
    requestConfirmation({
      title: t("documents.removeTitle"),
      message: t("documents.removeMessage"),
      confirmLabel: t("common.delete"),
      onConfirm: () => deleteEntry(dossier, page),
    });
  }

  return (
    <>
      <Card>
        <FormField label={t("documents.photos")} hint={t("documents.photosHint")}>
          {pages.map((page, index) => (
            <PhotoRow
              key={page.key}
              label={t("capture.page", { number: index + 1 })}
              attachmentId={page.attachmentId}
              onRemove={() => confirmRemoval(page)}
            />
          ))}
          <PhotoButtons
            isMainAction={pages.length === 0}
            onUploaded={(attachmentId) => addDocumentPage(dossier, type, attachmentId)}
          />
        </FormField>
      </Card>
      {pages[0] && (
        <Card>
          {expiryKey ? (
            <DossierValueField definition={expiryKey} />
          ) : (
            <IssueDateField code={type.code} storedValue={pages[0].value} />
          )}
        </Card>
      )}
    </>
  );
}
