import type { FlashListRef } from "@shopify/flash-list";
import type { Place } from "@sorosoro/contract";
import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/button/Button";
import { Note } from "@/components/ui/note/Note";
import { Notice } from "@/components/ui/notice/Notice";
import { ListScreen } from "@/components/ui/screen/ListScreen";
import { Text } from "@/components/ui/text/Text";
import {
  deleteSavedPlace,
  putSavedPlaceAt,
  type SavedPlace,
  useSavedPlaces,
} from "@/store/savedPlacesStore";
import { useDragInList } from "../hooks/useDragInList";
import { DragCell } from "./DragCell";
import { LabelSheet } from "./LabelSheet";
import { SavedPlaceCard } from "./SavedPlaceCard";

/** Keeps every row drawn: a dragged one would be recycled once its own place had scrolled away. */
const WHOLE_LIST_PX = 100_000;

export function SavedPlacesView(): ReactNode {
  const { t } = useTranslation("savedPlaces");
  const { places } = useSavedPlaces();
  const list = useRef<FlashListRef<SavedPlace>>(null);
  const [openId, setOpenId] = useState<string>();
  const [renaming, setRenaming] = useState<Place>();
  // Latest first. Undo has no time limit: it lasts until the rider leaves the screen.
  const [deleted, setDeleted] = useState<SavedPlace[]>([]);
  useDragInList(list, places.length);

  function move(saved: SavedPlace, order: number): void {
    putSavedPlaceAt(saved, order);
    AccessibilityInfo.announceForAccessibility(
      t("moved", { name: saved.label, position: order + 1, total: places.length }),
    );
  }

  function remove(saved: SavedPlace): void {
    deleteSavedPlace(saved.id);
    setDeleted([saved, ...deleted]);
  }

  function undo(): void {
    putSavedPlaceAt(deleted[0], deleted[0].order);
    setDeleted(deleted.slice(1));
  }

  return (
    <>
      <ListScreen
        title={t("title")}
        list={{
          ref: list,
          data: places,
          keyExtractor: ({ id }) => id,
          CellRendererComponent: DragCell,
          drawDistance: WHOLE_LIST_PX,
          // It would scroll after the first row when that row is moved.
          maintainVisibleContentPosition: { disabled: true },
          renderItem: ({ item: saved }) => (
            <SavedPlaceCard
              saved={saved}
              total={places.length}
              open={saved.id === openId}
              onToggle={() => setOpenId(saved.id === openId ? undefined : saved.id)}
              onRename={() => setRenaming(saved.place)}
              onMove={(order) => move(saved, order)}
              onDelete={() => remove(saved)}
            />
          ),
          ListEmptyComponent: (
            <Notice icon={Star} title={t("empty.title")} body={t("empty.hint")}>
              <Button
                icon={Search}
                label={t("empty.action")}
                onPress={() => router.navigate("/place-search")}
              />
            </Notice>
          ),
        }}
        below={
          places.length > 1 && (
            <Text variant="caption" color="secondary" center>
              {t("help")}
            </Text>
          )
        }
        footer={
          deleted.length > 0 && (
            <Note
              announce
              icon={Trash}
              text={t("deleted", { name: deleted[0].label })}
              action={{ label: t("undo"), onPress: undo }}
            />
          )
        }
      />
      {renaming && <LabelSheet place={renaming} onClose={() => setRenaming(undefined)} />}
    </>
  );
}
