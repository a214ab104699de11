import {
  array,
  boolean,
  define,
  enums,
  is,
  literal,
  number,
  optional,
  refine,
  string,
  type,
  type Infer,
} from 'superstruct';
import type { CheckInOutcome, RecordedFix } from '../lib/api/generated/endpoints';

const timestampSchema = refine(string(), 'timestamp', text => !Number.isNaN(Date.parse(text)));

const renderedOutcomeFields = type({
  checkIn: type({ id: string(), isNewStamp: boolean(), capturedAt: timestampSchema }),
  unlockedBadges: array(type({ id: string(), name: string(), threshold: number() })),
  pointsBalance: number(),
});

export const outcomeSchema = define<CheckInOutcome>('CheckInOutcome', value =>
  is(value, renderedOutcomeFields),
);

/** The errors that end an entry. Every other error is retried. */
export const refusalSchema = type({
  code: enums([
    'distance_exceeded',
    'already_checked_in',
    'low_accuracy',
    'check_in_expired',
    'brewery_unavailable',
    'validation_failed',
  ]),
  message: string(),
  distanceM: optional(number()),
  nextCheckInAt: optional(timestampSchema),
});

export const queueEntrySchema = type({
  version: literal(1),
  /** The check-in's ID, which makes every attempt idempotent. */
  id: string(),
  ownerId: string(),
  /** A copy, because the brewery can leave the directory. */
  brewery: type({ id: string(), name: string(), city: string() }),
  fix: type({ lat: number(), lng: number(), accuracyM: number(), isMocked: boolean() }),
  /** Both times are on the phone's clock. `expiresAt` only informs: the server decides. */
  capturedAt: timestampSchema,
  expiresAt: timestampSchema,
  note: optional(string()),
  isNoteDropped: optional(boolean()),
  /** Present until the photo is attached or dropped. */
  photo: optional(type({ name: string(), type: string(), uploadedUrl: optional(string()) })),
  outcome: optional(outcomeSchema),
  refusal: optional(refusalSchema),
  /** The user has seen the outcome or dismissed the refusal. */
  isAcknowledged: optional(boolean()),
});

export type QueueEntry = Infer<typeof queueEntrySchema>;
export type CheckInRefusal = Infer<typeof refusalSchema>;

export function toRecordedFix({ lat, lng, accuracyM, isMocked }: QueueEntry['fix']): RecordedFix {
  return { lat, lng, accuracyM, isLocationMocked: isMocked };
}

export function isPending(entry: QueueEntry): boolean {
  return !entry.outcome && !entry.refusal;
}

/** A finished entry has nothing left to send or show. */
export function isFinished(entry: QueueEntry): boolean {
  return !isPending(entry) && Boolean(entry.isAcknowledged) && !entry.photo;
}
