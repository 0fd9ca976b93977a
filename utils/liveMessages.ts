import * as v from 'valibot';

import { parseJson } from './validation';

/** `LiveMessage` of the OpenAPI file. The generator omits it, as no HTTP operation refers to it. */
const liveMessageSchema = v.variant('type', [
  v.object({
    type: v.literal('postCreated'),
    id: v.string(),
    cityId: v.string(),
    authorId: v.string(),
  }),
  v.object({ type: v.literal('postRemoved'), ids: v.array(v.string()) }),
  v.object({ type: v.literal('eventChanged'), ids: v.nullable(v.array(v.string())) }),
]);

export type LiveMessage = v.InferOutput<typeof liveMessageSchema>;

/** Returns null for a malformed `frame`, and for a type that this version does not know. */
export function parseLiveMessage(frame: unknown): LiveMessage | null {
  return parseJson(liveMessageSchema, frame) ?? null;
}
