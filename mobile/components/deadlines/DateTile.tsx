import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { formatDate } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { useToday } from "@/lib/hooks/useToday";
import type { ColorName } from "@/lib/theme/colors";

export function DateTile({ date, color = "text" }: { date: string; color?: ColorName }) {
  const language = useLanguage();
  const year = formatDate(date, "yyyy", language);
  const isCurrentYear = useToday().startsWith(year);
  return (
    <Column align="center" aria-hidden style={styles.tile}>
      <Text variant="title" color={color}>
        {formatDate(date, "d", language)}
      </Text>
      <Text variant="label" color={color}>
        {formatDate(date, "MMM", language)}
      </Text>
      {!isCurrentYear && (
        <Text variant="badge" color="textSecondary">
          {year}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 40 },
});
