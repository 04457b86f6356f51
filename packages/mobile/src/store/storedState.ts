import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";

interface Format<State> {
  name: string;
  /** Raise it when `schema` changes shape, and have `schema` accept the earlier shapes too. */
  version: number;
  schema: z.ZodType<State>;
  initial: State;
}

/** A zustand store that writes every change to the device, once `load` has read it from there. */
export type StoredState<State> = UseBoundStore<StoreApi<State>> & { load(): Promise<void> };

/** How to try again, for each store whose latest change is in memory only. */
export const useFailedSaves = create<Record<string, (() => Promise<void>) | undefined>>(() => ({}));

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

function openEnvelope(text: string | null): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}

/** A list that keeps its sound records when others are damaged. */
export function soundRecords<Item>(record: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const parsed = record.safeParse(item);
      return parsed.success ? [parsed.data] : [];
    }),
  );
}

export function storedState<State extends object>({
  name,
  version,
  schema,
  initial,
}: Format<State>): StoredState<State> {
  const key = `sorosoro.${name}`;
  const store = create<State>(() => initial);
  // What could not be read, or was written by a later release, is never overwritten.
  let device: "unread" | "writable" | "protected" = "unread";

  async function save(): Promise<void> {
    const text = JSON.stringify({ version, state: store.getState() });
    const saved =
      device === "writable" &&
      (await AsyncStorage.setItem(key, text).then(
        () => true,
        () => false,
      ));
    useFailedSaves.setState({ [name]: saved ? undefined : save });
  }

  async function load(): Promise<void> {
    device = "unread";
    try {
      const stored = openEnvelope(await AsyncStorage.getItem(key));
      store.setState(schema.safeParse(stored?.state).data ?? initial, true);
      device = stored && stored.version > version ? "protected" : "writable";
    } catch {
      device = "protected";
    }
  }

  store.subscribe(() => {
    if (device !== "unread") void save();
  });

  return Object.assign(store, { load });
}
