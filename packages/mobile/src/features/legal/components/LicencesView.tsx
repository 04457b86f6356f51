import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListCard } from "@/components/ui/card/ListCard";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { ListScreen } from "@/components/ui/screen/ListScreen";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { Text } from "@/components/ui/text/Text";
import libraries from "../licences.generated.json";

export function LicencesView(): ReactNode {
  const { t } = useTranslation("legal");
  const [open, setOpen] = useState<(typeof libraries)[number]>();
  return (
    <>
      <ListScreen
        title={t("licences.title")}
        above={<Text color="secondary">{t("licences.thanks")}</Text>}
        list={{
          data: libraries,
          keyExtractor: ({ name }) => name,
          renderItem: ({ item }) => (
            <ListCard>
              <ListRow
                title={item.name}
                detail={item.licence}
                hint={ChevronRight}
                accessibilityLanguage="en"
                onPress={() => setOpen(item)}
              />
            </ListCard>
          ),
        }}
      />
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(undefined)}>
          {open.paragraphs.map((paragraph, index) => (
            <Text key={index} variant="caption" language="en" selectable>
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
