import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

const EXAMPLE_NAMES = ["first", "second", "third"] as const;

type Props = { kind: "situations" | "followUps"; disabled?: boolean; onSelect: (text: string) => void };

export function ExamplePrompts({ kind, disabled, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t("chat.examples")}>
      <ListGroup>
        {EXAMPLE_NAMES.map((name) => t(`chat.${kind}.${name}`)).map((text) => (
          <ListRow
            key={text}
            title={text}
            leading={<Icon name="chatbubble-outline" color="link" />}
            disabled={disabled}
            onPress={() => onSelect(text)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
