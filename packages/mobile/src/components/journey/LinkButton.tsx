import { useMutation } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button/Button";
import { Note } from "@/components/ui/note/Note";

interface Props extends Omit<ComponentProps<typeof Button>, "onPress"> {
  open: () => Promise<unknown>;
}

/** Leaves for another app, and says so if the device has none that will do. */
export function LinkButton({ open, ...button }: Props): ReactNode {
  const { t } = useTranslation("results");
  const { mutate, isError } = useMutation({ mutationFn: open });
  return (
    <>
      <Button icon={ExternalLink} {...button} onPress={() => mutate()} />
      {isError && <Note announce icon={CircleAlert} tone="danger" text={t("openFailed")} />}
    </>
  );
}
