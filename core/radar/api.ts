/**
 * The replies of the backend's radar routes. Times travel as Unix seconds, and are instants on
 * either side: the backend encodes a reply with its schema, and the app parses it with the same.
 */

import { z } from 'zod';

import { SECOND } from '../time';

const instant = z.codec(z.number(), z.number(), {
  decode: (seconds) => seconds * SECOND,
  encode: (time) => Math.round(time / SECOND),
});

/** Two hours either way from the best source, or the model's next day by the hour. */
export const FRAME_RANGES = ['2h', '24h'] as const;

const radarSourceSchema = z.object({
  kind: z.enum(['radar', 'model', 'demo']),
  credit: z.string(),
  /** West, south, east, north. East exceeds 180 where the area crosses that meridian. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  maxZoom: z.number(),
  /** The usual time between scans, by which their age is judged. */
  stepMinutes: z.number().default(5),
});

const rainSampleSchema = z.object({
  time: instant,
  /** Null where unknown, which is not the same as dry. */
  mmPerHour: z.number().nullable(),
  /** The chance of at least 0.5 mm/h, from 0 to 1. */
  chance: z.number().nullable(),
  /** The likely range of a forecast rate. */
  low: z.number().optional(),
  high: z.number().optional(),
});

const motionSchema = z.object({
  /** Where the rain is going, in degrees clockwise from north. */
  toward: z.number(),
  kmh: z.number(),
});

/** `GET /radar/point`: the rain at one spot, with a sample for each frame, and nulls across a gap. */
export const pointReplySchema = z.object({
  /** Null when there are no frames. */
  source: radarSourceSchema.nullable().default(null),
  /** The latest scan. Samples after it are forecasts. */
  scanTime: instant.optional(),
  series: z.array(rainSampleSchema).default([]),
  /** Null where no rain is seen to move, and on a model map. */
  motion: motionSchema.nullable().default(null),
});

const frameSchema = z.object({ time: instant, path: z.string() });

/** `GET /radar/frames`: the frames for a spot, and that spot's rain in those very frames. */
export const framesReplySchema = pointReplySchema.extend({
  /** Names these frames to `/radar/point`. Null when there are none. */
  id: z.string().nullable().default(null),
  host: z.string(),
  past: z.array(frameSchema),
  nowcast: z.array(frameSchema).default([]),
  /** Why a spot has no model map: today's calls are spent, or the provider didn't answer. */
  unavailable: z.enum(['budget', 'provider']).optional(),
});

export type FrameRange = (typeof FRAME_RANGES)[number];
export type Motion = z.infer<typeof motionSchema>;
export type PointReply = z.infer<typeof pointReplySchema>;
export type FramesReply = z.infer<typeof framesReplySchema>;
export type RadarSource = z.infer<typeof radarSourceSchema>;
export type RainSample = z.infer<typeof rainSampleSchema>;
