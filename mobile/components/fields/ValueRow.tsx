import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { copyText } from "@/lib/deviceActions";
import { useReveal } from "@/lib/hooks/useReveal";
import { spacing } from "@/lib/theme/metrics";

import { MaskedText } from "./MaskedText";

type Props = {
  label: string;
  value: string;
  placeholder?: string;
  warning?: string;
  isSensitive: boolean;
  isCopyable?: boolean;
  hasPhoto?: boolean;
  onEdit: () => void;
};

/** A labelled value. The first tap reveals a sensitive one; any other tap edits. */
export function ValueRow({ label, value, placeholder, warning, isSensitive, isCopyable, hasPhoto, onEdit }: Props) {
  const { t } = useTranslation();
  const { isRevealed, reveal, mask } = useReveal();
  const isMasked = isSensitive && value !== "" && !isRevealed;
  const hasCopyButton = isCopyable && value !== "";
  return (
    <Row style={styles.row}>
      <Touchable onPress={isMasked ? reveal : onEdit} style={styles.button}>
        <Column fill gap="xs">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          {isMasked && <MaskedText />}
          {!isMasked && value !== "" && <Text variant="bodyStrong">{value}</Text>}
          {value === "" && !!placeholder && (
            <Text variant="detail" color="textSecondary">
              {placeholder}
            </Text>
          )}
          {!!warning && <StatusLine tone="warning" text={warning} />}
        </Column>
        {hasPhoto && <Icon name="image-outline" />}
        {(isMasked || !hasCopyButton) && <Icon name={isMasked ? "eye-outline" : "chevron-forward"} />}
      </Touchable>
      {isRevealed && <IconButton icon="eye-off-outline" label={t("fields.hide", { label })} onPress={mask} />}
      {hasCopyButton && (
        <IconButton icon="copy-outline" label={t("fields.copy", { label })} onPress={() => copyText(value)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0, paddingRight: spacing.xs },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
});
