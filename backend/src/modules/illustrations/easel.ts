// What every brush works on. Scenes are composed at one size, with their subject near the middle to survive cropping.
import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Chance } from './chance';
import type { Palette } from './palettes';

export const WIDTH = 1600;
export const HEIGHT = 1200;

export interface Easel {
  pen: SKRSContext2D;
  palette: Palette;
  chance: Chance;
  sunX: number;
}

/** The y of a skyline at each x. */
export type Skyline = (x: number) => number;
export type Point = [x: number, y: number];

/** A vertical gradient through evenly spaced colours. */
export function wash({ pen }: Easel, top: number, bottom: number, colours: string[]) {
  const gradient = pen.createLinearGradient(0, top, 0, bottom);
  colours.forEach((colour, i) => gradient.addColorStop(i / (colours.length - 1), colour));
  return gradient;
}

export function fillShape({ pen }: Easel, points: Point[]) {
  pen.beginPath();
  for (const [x, y] of points) pen.lineTo(x, y);
  pen.fill();
}

export function fillOval({ pen }: Easel, x: number, y: number, radiusX: number, radiusY = radiusX) {
  pen.beginPath();
  pen.ellipse(x, y, radiusX, radiusY, 0, 0, Math.PI * 2);
  pen.fill();
}

/** A level bar with round ends: a ripple, or a streak of cloud. */
export function fillStreak({ pen }: Easel, x: number, y: number, length: number, thickness: number) {
  pen.beginPath();
  pen.roundRect(x - length / 2, y - thickness / 2, length, thickness, thickness / 2);
  pen.fill();
}

/** Evenly spaced values from one end to the other, both included. */
export function steps(from: number, to: number, step: number): number[] {
  const count = Math.max(1, Math.ceil(Math.abs(to - from) / step));
  return Array.from({ length: count + 1 }, (_, i) => from + ((to - from) * i) / count);
}

/** 1 at the centre, falling smoothly toward 0 past `reach`. */
export const bell = (x: number, centre: number, reach: number): number => Math.exp(-(((x - centre) / reach) ** 2));
