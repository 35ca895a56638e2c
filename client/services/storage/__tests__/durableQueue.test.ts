import { describe, expect, it } from "vitest";
import { z } from "zod";

import { createFakePhone } from "@test/fakePhone";
import { flushMicrotasks } from "@test/fakes/fakeClock";
import { launchAppStorage } from "@test/stores/launchStores";

import { createDurableQueue } from "../durableQueue";

function launchQueue({ phone = createFakePhone(), getResult = () => "done" } = {}) {
  const handledItems = [];
  const emittedLists = [];
  const queue = createDurableQueue(launchAppStorage(phone), {
    key: "queue",
    version: 1,
    itemSchema: z.string(),
    async handleItem(item) {
      handledItems.push(item);
      return getResult(item);
    },
  });
  queue.onItemsChange((items) => emittedLists.push(items));
  return { phone, queue, handledItems, emittedLists };
}

describe("a durable queue", () => {
  it("handles items in order after a restart", async () => {
    const { phone, queue } = launchQueue();
    await queue.enqueue("1", ["a", "b"]);
    await queue.enqueue("2", ["c"]);
    const restarted = launchQueue({ phone });
    await restarted.queue.drain();
    expect(restarted.handledItems).toEqual(["a", "b", "c"]);
  });

  it("emits the pending items on load and after each change", async () => {
    const { queue, emittedLists } = launchQueue();
    await queue.load();
    await queue.enqueue("1", ["a", "b"]);
    await queue.drain();
    expect(emittedLists).toEqual([[], ["a", "b"], ["b"], []]);
  });

  it("ignores a repeated ID, also after its item was handled", async () => {
    const { phone, queue } = launchQueue();
    await queue.enqueue("1", ["a"]);
    await queue.drain();
    const restarted = launchQueue({ phone });
    await restarted.queue.enqueue("1", ["a"]);
    await restarted.queue.drain();
    expect(restarted.handledItems).toEqual([]);
  });

  it.each([
    ["returns retry", () => "retry"],
    ["rejects", () => Promise.reject(new Error("offline"))],
  ])("keeps an item first when its handler %s", async (_name, getResult) => {
    const { queue, handledItems } = launchQueue({ getResult });
    await queue.enqueue("1", ["a", "b"]);
    await queue.drain();
    await queue.drain();
    expect(handledItems).toEqual(["a", "a"]);
  });

  it("continues after a dropped item", async () => {
    const { queue, emittedLists } = launchQueue({ getResult: () => "drop" });
    await queue.enqueue("1", ["a", "b"]);
    await queue.drain();
    expect(emittedLists.at(-1)).toEqual([]);
  });

  it("does not handle a cancelled item", async () => {
    const { queue, handledItems } = launchQueue();
    await queue.enqueue("1", ["a", "b"]);
    await Promise.all([queue.cancel((item) => item === "a"), queue.drain()]);
    expect(handledItems).toEqual(["b"]);
  });

  it("starts no second handler while one is running", async () => {
    const { queue, handledItems } = launchQueue({ getResult: () => new Promise(() => {}) });
    await queue.enqueue("1", ["a", "b"]);
    void queue.drain();
    await flushMicrotasks();
    void queue.drain();
    await flushMicrotasks();
    expect(handledItems).toEqual(["a"]);
  });

  it("does not repeat an item whose removal could not be stored", async () => {
    const { phone, queue, handledItems } = launchQueue();
    await queue.enqueue("1", ["a", "b"]);
    phone.storage.setFault("full");
    await queue.drain();
    phone.storage.setFault("none");
    await queue.drain();
    expect(handledItems).toEqual(["a", "b"]);
  });
});
