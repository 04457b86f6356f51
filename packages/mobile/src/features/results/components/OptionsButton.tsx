import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/icon-button/IconButton";

interface Props {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

/** Unfolds the title and the search's controls, which the largest text leaves no room for. */
export function OptionsButton({ isOpen, onChange }: Props): ReactNode {
  const { t } = useTranslation("results");
  return (
    <IconButton
      icon={SlidersHorizontal}
      label={t("options")}
      aria-expanded={isOpen}
      color={isOpen ? "card" : "text"}
      disc={isOpen ? "text" : "card"}
      onPress={() => onChange(!isOpen)}
    />
  );
}
