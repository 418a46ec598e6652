/** The replies of the backend's radar routes. Their times are Unix seconds. */

import { z } from 'zod';

export const radarSourceSchema = z.object({
  kind: z.enum(['radar', 'model', 'demo']),
  credit: z.string(),
  /** West, south, east, north. East exceeds 180 where the area crosses that meridian. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  maxZoom: z.number(),
  /** The usual time between scans, by which their age is judged. */
  stepMinutes: z.number().default(5),
});

export const frameSchema = z.object({ time: z.number(), path: z.string() });

export const frameListSchema = z.object({
  host: z.string(),
  past: z.array(frameSchema),
  nowcast: z.array(frameSchema).default([]),
  /** Null when the lists are empty. */
  source: radarSourceSchema.nullable().default(null),
  /** Why a point has no model map: today's calls are spent, or the provider didn't answer. */
  unavailable: z.enum(['budget', 'provider']).optional(),
});

export const rainSampleSchema = z.object({
  time: z.number(),
  /** Null where unknown, which is not the same as dry. */
  mmPerHour: z.number().nullable(),
  /** The chance of at least 0.5 mm/h, from 0 to 1. */
  chance: z.number().nullable(),
  /** The likely range of a forecast rate. */
  low: z.number().optional(),
  high: z.number().optional(),
});

export const pointSeriesSchema = z.object({
  series: z.array(rainSampleSchema),
  source: radarSourceSchema.nullable().default(null),
  /** The latest scan. Samples after it are forecasts. */
  scanTime: z.number().optional(),
});

export type RadarSource = z.infer<typeof radarSourceSchema>;
export type Frame = z.infer<typeof frameSchema>;
export type FrameList = z.infer<typeof frameListSchema>;
export type RainSample = z.infer<typeof rainSampleSchema>;
export type PointSeries = z.infer<typeof pointSeriesSchema>;
