import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { MASK } from "@/components/fields/MaskedText";
import { CANVAS_WIDTH } from "@/components/photos/ZoomableView";
import { getRegionStyle } from "@/components/scans/ScanPhoto";
import { isFilledByUser } from "@/lib/fields/fieldValue";
import type { Region } from "@/lib/photos/zoomGeometry";
import { type FormBox, getWrittenText } from "@/lib/scans/formBoxes";
import { overlayColors } from "@/lib/theme/colors";
import { fontFamilies } from "@/lib/theme/typography";

// Sizes are in canvas units, and scale with the photo.
const TAG_SIZE = 24;
const MAX_PREVIEW_FONT_SIZE = 20;
const CHARACTER_WIDTH_RATIO = 0.66;

function ValuePreview({ text, region, aspectRatio }: { text: string; region: Region; aspectRatio: number }) {
  const fittingWidthSize = (region.w * CANVAS_WIDTH) / (text.length + 1) / CHARACTER_WIDTH_RATIO;
  const fontSize = Math.min((0.75 * region.h * CANVAS_WIDTH) / aspectRatio, fittingWidthSize, MAX_PREVIEW_FONT_SIZE);
  return (
    <View aria-hidden style={[getRegionStyle(region), styles.preview]}>
      <Text
        numberOfLines={1}
        ellipsizeMode="clip"
        allowFontScaling={false}
        style={[styles.previewText, { fontSize, marginLeft: fontSize / 3 }]}
      >
        {text}
      </Text>
    </View>
  );
}

type Props = {
  boxes: FormBox[];
  currentBox: FormBox;
  aspectRatio: number;
  isMasked: boolean;
  onSelect: (index: number) => void;
};

export function BoxOverlays({ boxes, currentBox, aspectRatio, isMasked, onSelect }: Props) {
  const { t } = useTranslation();
  // On an unknown form an overlay marks the printed label, which a preview would cover.
  const previewText =
    currentBox.box.fieldId !== null && isFilledByUser(currentBox.definition) ? getWrittenText(currentBox) : null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      {previewText !== null && (
        <ValuePreview text={isMasked ? MASK : previewText} region={currentBox.region} aspectRatio={aspectRatio} />
      )}
      {currentBox.tickRegion && <ValuePreview text="X" region={currentBox.tickRegion} aspectRatio={aspectRatio} />}
      {boxes.map(({ box, region }, index) => {
        const isCurrent = box.n === currentBox.box.n;
        const restingColor = box.done ? overlayColors.done : overlayColors.ink;
        const color = isCurrent ? overlayColors.current : restingColor;
        return (
          <Pressable
            key={box.n}
            role="button"
            aria-label={t("formLens.boxLabel", { number: index + 1, label: box.fieldLabel })}
            onPress={() => onSelect(index)}
            style={[getRegionStyle(region), isCurrent && styles.currentBox]}
          >
            <View style={[styles.outline, isCurrent && styles.currentOutline, { borderColor: color }]} />
            <View style={[styles.tag, { backgroundColor: color }]}>
              <Text allowFontScaling={false} style={[styles.tagText, isCurrent && styles.currentTagText]}>
                {index + 1}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: overlayColors.scrim },
  preview: { justifyContent: "center", backgroundColor: overlayColors.paper },
  previewText: { fontFamily: fontFamilies.bold, color: overlayColors.ink },
  currentBox: { zIndex: 1 },
  outline: { position: "absolute", inset: -1, borderWidth: 2 },
  currentOutline: { inset: -5, borderWidth: 5 },
  tag: {
    position: "absolute",
    right: -TAG_SIZE - 4,
    width: TAG_SIZE,
    height: TAG_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  tagText: { fontFamily: fontFamilies.bold, fontSize: 15, color: overlayColors.paper },
  currentTagText: { color: overlayColors.ink },
});
