import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnswerRow } from "@/components/fields/AnswerRow";
import { Content } from "@/components/layout/Content";
import { Footer } from "@/components/layout/Footer";
import { ScanNotices } from "@/components/scans/ScanNotices";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { CheckboxRow } from "@/components/ui/Checkbox";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import type { ScanResponse } from "@/lib/api/generated";
import { goBack } from "@/lib/navigation";
import type { FormBox } from "@/lib/scans/formBoxes";
import { spacing } from "@/lib/theme/metrics";

type Props = {
  scan: ScanResponse;
  boxes: FormBox[];
  skippedCount: number;
  showsSkipped: boolean;
  onShowSkipped: (showsSkipped: boolean) => void;
  onSelect: (index: number) => void;
};

export function BoxList({ scan, boxes, skippedCount, showsSkipped, onShowSkipped, onSelect }: Props) {
  const { t } = useTranslation();
  const doneCount = boxes.filter(({ box }) => box.done).length;
  return (
    <>
      <Content>
        <ScanNotices scan={scan} />
        {boxes.length === 0 ? (
          <EmptyState
            icon="scan-outline"
            title={t("formLens.noBoxesTitle")}
            text={t(scan.formCode ? "formLens.noBoxesKnown" : "formLens.noBoxesUnknown")}
          />
        ) : (
          <Section title={t("formLens.progress", { count: doneCount, total: boxes.length })}>
            <ListGroup>
              {boxes.map((formBox, index) => (
                <Row key={formBox.box.n} style={styles.row}>
                  <View style={styles.number}>
                    <Badge
                      tone={formBox.box.done ? "success" : "neutral"}
                      label={formBox.box.done ? "✓" : String(index + 1)}
                    />
                  </View>
                  <Column fill>
                    <AnswerRow field={formBox} onEdit={() => onSelect(index)} />
                  </Column>
                </Row>
              ))}
            </ListGroup>
          </Section>
        )}
        <ListGroup>
          {skippedCount > 0 && (
            <CheckboxRow
              label={t("formLens.showSkipped", { count: skippedCount })}
              checked={showsSkipped}
              onChange={onShowSkipped}
            />
          )}
        </ListGroup>
        <Disclaimer />
      </Content>
      <Footer>
        <Button
          fill
          variant={boxes.length === 0 ? "primary" : "secondary"}
          label={t("formLens.scanAgain")}
          onPress={() => router.replace({ pathname: "/form-lens", params: { caseId: scan.caseId ?? undefined } })}
        />
        <Button fill variant={boxes.length === 0 ? "secondary" : "primary"} label={t("common.done")} onPress={goBack} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 0 },
  number: { minWidth: 48, paddingLeft: spacing.md },
});
