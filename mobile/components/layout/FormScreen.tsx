import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useDiscardGuard } from "@/lib/hooks/useDiscardGuard";
import { goBack } from "@/lib/navigation";
import { useIsUploadingPhoto } from "@/lib/photos/useDocumentPhoto";

import { Content } from "./Content";
import { Footer } from "./Footer";
import type { HeaderProps } from "./Header";
import { Screen } from "./Screen";

type Props = HeaderProps & {
  isDirty: boolean;
  isValid?: boolean;
  submitLabel?: string;
  onSubmit: () => void | Promise<void>;
  onSubmitted?: () => void;
};

/** A form that closes once saved, keeps its input when saving fails, and asks before discarding it. */
export function FormScreen({
  isDirty,
  isValid = true,
  submitLabel,
  onSubmit,
  onSubmitted = goBack,
  children,
  ...headerProps
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const isUploadingPhoto = useIsUploadingPhoto();
  const disableGuard = useDiscardGuard(isDirty || isUploadingPhoto);
  const submitMutation = useMutation({
    async mutationFn() {
      await onSubmit();
      disableGuard();
    },
  });
  return (
    <Screen leading="close" {...headerProps}>
      <Content>{children}</Content>
      <Footer>
        <Button
          fill
          label={submitLabel ?? t("common.save")}
          disabled={!isValid || isUploadingPhoto}
          loading={submitMutation.isPending}
          onPress={() => submitMutation.mutate(undefined, { onSuccess: onSubmitted })}
        />
      </Footer>
    </Screen>
  );
}
