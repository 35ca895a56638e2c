import { z } from "zod";

import { didResolve } from "@/utils/didResolve";
import { createEmitter, type Unsubscribe } from "@/utils/emitter";
import { createSerialExecutor } from "@/utils/serialExecutor";

import type { AppStorage } from "./appStorage";
import { createStoredValue } from "./storedValue";

/** "retry" keeps the item first in the queue and ends the drain. The others remove it. */
export type QueueResult = "done" | "retry" | "drop";

interface QueueDefinition<Item> {
  key: string;
  version: number;
  itemSchema: z.ZodType<Item>;
  /** A rejection counts as "retry". A crash can repeat the call, so it must be idempotent. */
  handleItem(item: Item): Promise<QueueResult>;
}

/** A first-in, first-out queue that survives a restart. */
export interface DurableQueue<Item> {
  /** Emits the stored items to `onItemsChange`. Never rejects. */
  load(): Promise<void>;
  /** Stores `items` atomically. A repeated `id` adds nothing, also after its items have left. */
  enqueue(id: string, items: Item[]): Promise<void>;
  /** Removes the matching items. A `handleItem` call that has already started still completes. */
  cancel(shouldCancel: (item: Item) => boolean): Promise<void>;
  /** Handles items until the queue is empty or one must be retried. Never rejects. */
  drain(): Promise<void>;
  onItemsChange(listener: (items: Item[]) => void): Unsubscribe;
}

interface QueueContent<Item> {
  entries: { id: string; item: Item }[];
  recentIds: string[];
}

// An `id` is repeated only after a crash or a failed write, so few others can come in between.
const RECENT_ID_COUNT = 100;

export function createDurableQueue<Item>(
  storage: AppStorage,
  { key, version, itemSchema, handleItem }: QueueDefinition<Item>,
): DurableQueue<Item> {
  const storedContent = createStoredValue<QueueContent<Item>>(storage, {
    key,
    version,
    schema: z.object({
      entries: z.array(z.object({ id: z.string(), item: itemSchema })),
      recentIds: z.array(z.string()),
    }),
    defaultValue: { entries: [], recentIds: [] },
  });
  const itemChanges = createEmitter<Item[]>();
  const runSerially = createSerialExecutor();
  let waitingDrain: Promise<void> | null = null;
  // Prevents a second `handleItem` call when the entry's removal could not be stored.
  let handledEntryId: string | null = null;

  function emitItems({ entries }: QueueContent<Item>): void {
    itemChanges.emit(entries.map((entry) => entry.item));
  }

  async function removeEntries(shouldRemove: (id: string, item: Item) => boolean): Promise<void> {
    const nextContent = await storedContent.update((content) => {
      const entries = content.entries.filter(({ id, item }) => !shouldRemove(id, item));
      return entries.length === content.entries.length ? content : { ...content, entries };
    });
    emitItems(nextContent);
  }

  async function handleEntries(): Promise<void> {
    while (true) {
      // An update that changes nothing reads the content after every pending write.
      const [entry] = (await storedContent.update((content) => content)).entries;
      if (!entry) return;
      if (entry.id !== handledEntryId && (await handleItem(entry.item)) === "retry") return;
      handledEntryId = entry.id;
      await removeEntries((id) => id === entry.id);
    }
  }

  return {
    load: async () => emitItems(await storedContent.readOrDefault()),
    async enqueue(id, items) {
      const newEntries = items.map((item, index) => ({ id: `${id}:${index}`, item }));
      const nextContent = await storedContent.update((content) => {
        if (content.recentIds.includes(id)) return content;
        return {
          entries: [...content.entries, ...newEntries],
          recentIds: [...content.recentIds, id].slice(-RECENT_ID_COUNT),
        };
      });
      emitItems(nextContent);
    },
    cancel: (shouldCancel) => removeEntries((_id, item) => shouldCancel(item)),
    drain() {
      // Calls made during a drain share one further drain.
      waitingDrain ??= runSerially(async () => {
        waitingDrain = null;
        // The failed entry stays first for the next drain.
        await didResolve(handleEntries());
      });
      return waitingDrain;
    },
    onItemsChange: itemChanges.subscribe,
  };
}
