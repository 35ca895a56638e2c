import { interpolate } from "react-native-reanimated";

interface Point {
  x: number;
  y: number;
}

/** SVG paths of a skier who faces right, with the boot at x = 0 and the snow at y = 0. */
export interface SkierPose {
  legs: string;
  torso: string;
  arm: string;
  pole: string;
  head: string;
  hat: string;
}

/** The fraction of a stroke at which the drive ends. */
export const DRIVE_END_PHASE = 0.4;

// Keyframes of one double-poling stroke: plant, crunch, finish, recovery, reach and plant again.
// Angles are degrees clockwise from straight up.
const PHASES = [0, 0.2, DRIVE_END_PHASE, 0.62, 0.85, 1];
const ANGLES = {
  shin: [18, 30, 28, 18, 12, 18],
  thigh: [-2, -34, -48, -22, 0, -2],
  torso: [32, 58, 72, 46, 22, 32],
  upperArm: [112, 165, 228, 178, 108, 112],
  forearm: [48, 95, 210, 135, 52, 48],
  pole: [192, 232, 256, 246, 210, 192],
};
const LENGTHS = { shin: 20, thigh: 20, torso: 25, neck: 11, upperArm: 14, forearm: 14, pole: 70 };
const ANKLE: Point = { x: 0, y: -5 };

function movePoint({ x, y }: Point, degrees: number, length: number): Point {
  "worklet";
  const radians = (degrees * Math.PI) / 180;
  return { x: x + length * Math.sin(radians), y: y - length * Math.cos(radians) };
}

function buildPath(points: Point[]): string {
  "worklet";
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

/** The pose after `strokeCycles` strokes. Only the fraction matters. */
export function getSkierPose(strokeCycles: number): SkierPose {
  "worklet";
  const phase = strokeCycles - Math.floor(strokeCycles);
  const getAngle = (angles: number[]): number => interpolate(phase, PHASES, angles);

  const torsoAngle = getAngle(ANGLES.torso);
  const knee = movePoint(ANKLE, getAngle(ANGLES.shin), LENGTHS.shin);
  const hip = movePoint(knee, getAngle(ANGLES.thigh), LENGTHS.thigh);
  const shoulder = movePoint(hip, torsoAngle, LENGTHS.torso);
  const elbow = movePoint(shoulder, getAngle(ANGLES.upperArm), LENGTHS.upperArm);
  const hand = movePoint(elbow, getAngle(ANGLES.forearm), LENGTHS.forearm);
  const head = movePoint(shoulder, torsoAngle - 6, LENGTHS.neck);
  const headAngle = torsoAngle / 2 - 30;
  const pompom = movePoint(head, headAngle - 15, 8.5);

  // The pole leans back at least far enough for its tip to stay above the snow.
  const plantedAngle = 180 + (Math.acos(Math.min(1, -hand.y / LENGTHS.pole)) * 180) / Math.PI;
  const poleAngle = Math.max(plantedAngle, getAngle(ANGLES.pole));
  const basket = movePoint(hand, poleAngle, LENGTHS.pole - 5);

  return {
    legs: buildPath([ANKLE, knee, hip]),
    torso: buildPath([hip, shoulder]),
    arm: buildPath([shoulder, elbow, hand]),
    pole:
      buildPath([hand, movePoint(hand, poleAngle, LENGTHS.pole)]) +
      buildPath([movePoint(basket, poleAngle - 90, 2.5), movePoint(basket, poleAngle + 90, 2.5)]),
    head: buildPath([head, movePoint(head, headAngle, 1)]),
    hat:
      buildPath([movePoint(head, headAngle - 65, 5), movePoint(head, headAngle + 65, 5)]) +
      buildPath([pompom, movePoint(pompom, headAngle, 0.5)]),
  };
}
