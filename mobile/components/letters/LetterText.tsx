import { MASK } from "@/components/fields/MaskedText";
import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { useLanguage } from "@/lib/hooks/useLanguage";
import type { Letter } from "@/lib/letters/composeLetter";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

/** The French letter, with each paragraph's meaning under it for a user who reads English. */
export function LetterText({ letter, maskedValues }: { letter: Letter; maskedValues: string[] }) {
  const styles = useStyles();
  const showsMeaning = useLanguage() === "en";
  const maskText = (text: string) =>
    maskedValues.reduce((maskedText, value) => maskedText.replaceAll(value, MASK), text);
  return (
    <Column gap="md">
      {!letter.isStatement && (
        <>
          <Text variant="detail">{maskText(letter.sender)}</Text>
          <Text variant="detail" style={styles.recipient}>
            {maskText(`${letter.recipient}\n\n${letter.dateline}`)}
          </Text>
        </>
      )}
      {[letter.subject, ...letter.paragraphs].map(({ french, english }, index) => (
        <Column key={index} gap="xs">
          <Text variant={index === 0 ? "bodyStrong" : "body"} accessibilityLanguage="fr">
            {maskText(french)}
          </Text>
          {showsMeaning && english !== "" && english !== french && (
            <Text variant="caption" color="textSecondary" style={styles.meaning}>
              {maskText(english)}
            </Text>
          )}
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  recipient: { marginLeft: "35%" },
  meaning: { paddingLeft: spacing.sm, borderLeftWidth: 2, borderLeftColor: colors.primary },
}));
