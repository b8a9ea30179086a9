import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { pickRecords, useCatalog } from "@/lib/catalog/catalog";
import { openTermSheet } from "@/lib/store/termSheetStore";

export function TermChips({ termKeys }: { termKeys: string[] }) {
  const { t } = useTranslation();
  const terms = pickRecords(useCatalog().terms, termKeys);
  if (terms.length === 0) return null;
  return (
    <Row wrap style={styles.chips}>
      {terms.map((term) => (
        <Touchable
          key={term.key}
          accessibilityHint={t("terms.hint")}
          onPress={() => openTermSheet(term)}
          style={styles.chip}
        >
          <Badge tone="primary" icon="book-outline" label={term.term} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each chip's touch target is taller than the chip, and already spaces the rows.
  chips: { rowGap: 0 },
  chip: { maxWidth: "100%" },
});
