import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, Text, View, type ViewStyle } from "react-native";

import { MASK } from "@/components/fields/MaskedText";
import { getPageSize, ScanPhoto } from "@/components/scans/ScanPhoto";
import type { ScanResponse } from "@/lib/api/generated";
import { isFilledByUser } from "@/lib/fields/fieldValue";
import type { Region } from "@/lib/photos/zoomGeometry";
import { type FormBox, getWrittenText } from "@/lib/scans/formBoxes";
import { type BoxFrame, getBoxFrame, getCanvasRegion, getPageLayout, type Outline } from "@/lib/scans/pageGeometry";
import { overlayColors } from "@/lib/theme/colors";
import { fontFamilies } from "@/lib/theme/typography";

// Sizes are in canvas units, and scale with the photo.
const TAG_SIZE = 24;
const MAX_PREVIEW_FONT_SIZE = 20;
const CHARACTER_WIDTH_RATIO = 0.66;
// Shares of the page's width.
const MIN_FOCUS_WIDTH = 0.42;
const MIN_LABEL_WIDTH = 0.08;

function getFrameStyle({ center, width, height, angle }: BoxFrame): ViewStyle {
  const position = { left: center.x - width / 2, top: center.y - height / 2 };
  return { position: "absolute", ...position, width, height, transform: [{ rotate: `${angle}rad` }] };
}

/** A box's printed label stands on its left. */
function includeLabel(region: Region): Region {
  const extraWidth = Math.min(region.x, Math.max(MIN_FOCUS_WIDTH - region.w, MIN_LABEL_WIDTH));
  return { ...region, x: region.x - extraWidth, w: region.w + extraWidth };
}

function ValuePreview({ text, frame }: { text: string; frame: BoxFrame }) {
  const fittingWidthSize = frame.width / (text.length + 1) / CHARACTER_WIDTH_RATIO;
  const fontSize = Math.min(0.75 * frame.height, fittingWidthSize, MAX_PREVIEW_FONT_SIZE);
  return (
    <View aria-hidden style={[getFrameStyle(frame), styles.preview]}>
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
  scan: ScanResponse;
  boxes: FormBox[];
  currentBox: FormBox;
  isMasked: boolean;
  onSelect: (index: number) => void;
};

/** The form's photo, turned upright, with its numbered boxes. */
export function BoxOverlays({ scan, boxes, currentBox, isMasked, onSelect }: Props) {
  const { t } = useTranslation();
  const pageSize = getPageSize(scan, 0);
  const pageAngle = getBoxFrame(scan.boxes[0] ?? currentBox.box, pageSize, scan.quarterTurns).angle;
  const layout = getPageLayout(pageSize, -pageAngle);
  const getFrame = (outline: Outline) => getBoxFrame(outline, layout.photo, scan.quarterTurns);
  const currentFrame = getFrame(currentBox.box);
  // On an unknown form an overlay marks the printed label, which a preview would cover.
  const previewText =
    currentBox.box.fieldId !== null && isFilledByUser(currentBox.definition) ? getWrittenText(currentBox) : null;

  return (
    <ScanPhoto
      scan={scan}
      pageIndex={0}
      layout={layout}
      focusRegion={includeLabel(getCanvasRegion(currentFrame, layout))}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      {previewText !== null && <ValuePreview text={isMasked ? MASK : previewText} frame={currentFrame} />}
      {currentBox.tickedOption && <ValuePreview text="X" frame={getFrame(currentBox.tickedOption)} />}
      {boxes.map(({ box }, index) => {
        const isCurrent = box.n === currentBox.box.n;
        const inactiveColor = box.done ? overlayColors.done : overlayColors.ink;
        const color = isCurrent ? overlayColors.current : inactiveColor;
        return (
          <Pressable
            key={box.n}
            role="button"
            aria-label={t("formLens.boxLabel", { number: index + 1, label: box.fieldLabel })}
            onPress={() => onSelect(index)}
            style={[getFrameStyle(getFrame(box)), isCurrent && styles.currentBox]}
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
    </ScanPhoto>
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
