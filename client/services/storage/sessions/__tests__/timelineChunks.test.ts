import { describe, expect, it } from "vitest";

import { recordSession } from "@test/builders/recordSession";
import { createFakePhone } from "@test/fakePhone";
import { launchAppStorage } from "@test/stores/launchStores";

import { readTimeline, writeTimeline } from "../timelineChunks";
import { decodeTimeline, encodeTimeline } from "../timelineEncoding";

const { timeline } = recordSession({
  seconds: 3_700,
  paceSeconds: (distanceM) => 125 + 7 * Math.sin(distanceM / 100),
  hr: 150,
  pauses: [{ atSeconds: 2_000, durationSeconds: 20 }],
});

async function storeTimeline() {
  const phone = createFakePhone();
  const storage = launchAppStorage(phone);
  const reference = await writeTimeline(storage, "session", 0, timeline);
  return { phone, reference, readBack: () => readTimeline(storage, "session", reference) };
}

describe("a stored timeline", () => {
  it("takes one chunk per 30 minutes", async () => {
    expect((await storeTimeline()).reference.chunkCount).toBe(3);
  });

  it("takes less than 50 KB per chunk", async () => {
    const { phone } = await storeTimeline();
    expect(phone.storage.entries.get("history:timeline:session:0:0").length).toBeLessThan(50_000);
  });

  it("keeps every distance within half a centimeter", async () => {
    const { samples } = await (await storeTimeline()).readBack();
    expect(samples.distanceM).toEqual(
      timeline.samples.distanceM.map((distanceM) => expect.closeTo(distanceM, 1.99)),
    );
  });

  it("keeps everything but the samples exactly", async () => {
    const storedTimeline = await (await storeTimeline()).readBack();
    expect({ ...storedTimeline, samples: null }).toEqual({ ...timeline, samples: null });
  });

  it("does not change when it is encoded again", () => {
    const encoded = encodeTimeline(timeline);
    expect(encodeTimeline(decodeTimeline(encoded))).toEqual(encoded);
  });

  it("is null when one chunk is missing", async () => {
    const { phone, readBack } = await storeTimeline();
    phone.storage.entries.delete("history:timeline:session:0:1");
    expect(await readBack()).toBeNull();
  });
});
