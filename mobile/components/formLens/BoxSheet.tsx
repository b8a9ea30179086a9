import { router } from "expo-router";
import { t } from "i18next";
import { ScrollView, StyleSheet } from "react-native";

import { MaskedText } from "@/components/fields/MaskedText";
import { ScanNotices } from "@/components/scans/ScanNotices";
import { TermChips } from "@/components/terms/TermChips";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { StatusLine } from "@/components/ui/StatusLine";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import type { ScanResponse } from "@/lib/api/generated";
import { findFieldProblem, formatValue, isFilledByUser } from "@/lib/fields/fieldValue";
import { joinDetails } from "@/lib/formatting";
import { type FormBox, getWrittenText } from "@/lib/scans/formBoxes";
import { spacing } from "@/lib/theme/metrics";

function describeEntry(formBox: FormBox): string {
  const { definition, value, box, tickedOption } = formBox;
  if (value === "") return t(box.options.length > 0 ? "formLens.chooseValue" : "formLens.enterValue");
  if (tickedOption)
    return joinDetails(t("formLens.tick"), definition.options.find((option) => option.value === value)?.officialLabel);
  if (box.options.length > 0) return t("formLens.leaveUnticked");
  return getWrittenText(formBox) ?? formatValue(definition, value);
}

type Props = { scan: ScanResponse; formBox: FormBox; position: string; isMasked: boolean; onReveal: () => void };

export function BoxSheet({ scan, formBox, position, isMasked, onReveal }: Props) {
  const { definition, value, box, isFromDossier } = formBox;
  const hasHiddenValue = isMasked && value !== "";
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <ScanNotices scan={scan} />
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {joinDetails(
            position,
            definition.boxCode ?? definition.section,
            !definition.required && t("fields.ifApplicable"),
          )}
        </Text>
        <Text role="heading" variant="subtitle" accessibilityLanguage="fr">
          {definition.officialLabel}
        </Text>
        {definition.isAboutSpouse && <Badge tone="success" icon="people-outline" label={t("fields.spouse")} />}
      </Column>
      {formBox.undecidedKey !== undefined && (
        <TextLink
          icon="options-outline"
          label={t("formLens.checkApplies")}
          onPress={() => router.push({ pathname: "/entries/edit", params: { entryKey: formBox.undecidedKey } })}
        />
      )}
      {isFilledByUser(definition) ? (
        <Card
          variant="highlighted"
          style={styles.value}
          onPress={hasHiddenValue ? onReveal : () => router.push(`/scans/${scan.id}/boxes/${box.n}`)}
        >
          <Row spaceBetween wrap>
            {hasHiddenValue ? (
              <MaskedText />
            ) : (
              <Text variant={value === "" ? "bodyStrong" : "subtitle"} color={value === "" ? "link" : "text"}>
                {describeEntry(formBox)}
              </Text>
            )}
            {isFromDossier ? (
              <Badge tone="primary" icon="folder-outline" label={t("fields.fromDossier")} />
            ) : (
              <Icon name="create-outline" color="link" />
            )}
          </Row>
        </Card>
      ) : (
        <Notice tone="neutral" text={t(`fields.filledBy.${definition.filledBy}`)} />
      )}
      {findFieldProblem(formBox) === "invalid" && <StatusLine tone="warning" text={t("fields.problems.invalid")} />}
      <Text variant="detail">{definition.meaning}</Text>
      {definition.tip !== null && <StatusLine tone="primary" icon="bulb-outline" text={definition.tip} />}
      <TermChips termKeys={definition.termKeys} />
      <Disclaimer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.sm },
  value: { padding: spacing.md },
});
