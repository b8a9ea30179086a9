import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Source } from "@/lib/api/generated";
import { openUrl } from "@/lib/deviceActions";
import { formatNumericDate, joinDetails } from "@/lib/formatting";
import { spacing } from "@/lib/theme/metrics";
import { createStylesHook } from "@/lib/theme/useColors";

/** One line naming the main source, which opens the list of all of them. */
export function SourceList({ sources }: { sources: Source[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [mainSource, ...otherSources] = sources;
  if (!mainSource) return null;

  const describeSource = ({ publisher, updatedOn }: Source) =>
    joinDetails(publisher, t("sources.updated", { date: formatNumericDate(updatedOn) }));

  return (
    <>
      <Touchable accessibilityHint={t("sources.title")} onPress={() => setIsOpen(true)} style={styles.summary}>
        <Icon name="shield-checkmark-outline" size="sm" color="success" />
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            describeSource(mainSource),
            otherSources.length > 0 && t("sources.more", { count: otherSources.length }),
          )}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t("sources.title")} visible onClose={() => setIsOpen(false)}>
          <ListGroup>
            {sources.map((source) => (
              <ListRow
                key={source.id}
                title={source.title.replace(/ (?=[:?])/g, "\u00a0")}
                subtitle={describeSource(source)}
                trailing={<Icon name="open-outline" />}
                onPress={() => openUrl(source.url)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.sm,
    marginBottom: -spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
