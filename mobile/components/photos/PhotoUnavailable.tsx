import { useTranslation } from "react-i18next";

import { Content } from "@/components/layout/Content";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";

export function PhotoUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Content>
      <EmptyState icon="image-outline" title={t("photos.unavailableTitle")} text={t("photos.unavailableText")}>
        <Button variant="secondary" icon="refresh" label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </Content>
  );
}
