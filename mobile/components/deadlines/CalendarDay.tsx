import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getDeadlineTone } from "@/lib/deadlines/urgency";
import { formatDate } from "@/lib/formatting";
import { useLanguage } from "@/lib/hooks/useLanguage";
import { MAX_BAR_FONT_SCALE, TOUCH_TARGET_SIZE } from "@/lib/theme/metrics";
import { toneColors } from "@/lib/theme/tones";
import { createStylesHook, useColors } from "@/lib/theme/useColors";

type Props = { date: string; today: string; itemCount: number; isSelected: boolean; onPress: () => void };

export function CalendarDay({ date, today, itemCount, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const language = useLanguage();
  const dayStyle = [styles.day, date === today && styles.today];
  const dayNumber = formatDate(date, "d", language);

  if (itemCount === 0) {
    return (
      <View style={dayStyle}>
        <Text variant="detail" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {dayNumber}
        </Text>
      </View>
    );
  }

  const { foreground, background } = toneColors[getDeadlineTone(date, today) ?? "primary"];
  const contentColor = isSelected ? "onStatus" : foreground;
  return (
    <Touchable
      aria-label={t("deadlines.dayLabel", { date: formatDate(date, "d MMMM", language), count: itemCount })}
      onPress={onPress}
      style={[dayStyle, { backgroundColor: colors[isSelected ? foreground : background] }]}
    >
      <Text variant="detailStrong" color={contentColor} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {dayNumber}
      </Text>
      <View style={[styles.marker, { backgroundColor: colors[contentColor] }]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: { minHeight: TOUCH_TARGET_SIZE, minWidth: 0, alignItems: "center", justifyContent: "center" },
  today: { borderWidth: 2, borderColor: colors.text },
  marker: { position: "absolute", bottom: 5, width: 5, height: 5 },
}));
