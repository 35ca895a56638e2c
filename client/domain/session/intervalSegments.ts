import type { Segment, Timeline } from "./timeline";
import { getLength, getWorkSegments } from "./timelineLookup";

/** A monitor's reset can leave a segment without distance, which is left out. */
export function getSkiedSegments(timeline: Timeline): Segment[] {
  return getWorkSegments(timeline).filter((segment) => {
    const { seconds, distanceM } = getLength(segment);
    return distanceM > 0 || (segment.plan !== null && seconds > 0);
  });
}

/** Where the monitor ran the intervals, free skiing before or after them is not one of them. */
export function getIntervalSegments(timeline: Timeline): Segment[] {
  const segments = getSkiedSegments(timeline);
  const monitorSegments = segments.filter(({ monitorInterval }) => monitorInterval);
  return monitorSegments.length > 0 ? monitorSegments : segments;
}
