import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { SCORE_KINDS } from "@shared/plausibility";
import { SCORE_SOURCES } from "@shared/scores";

import type { NewChallenge } from "./repository";

export const scoreKind = pgEnum("score_kind", SCORE_KINDS);
export const scoreSource = pgEnum("score_source", SCORE_SOURCES);

export const devices = pgTable("devices", {
  /** The first 128 bits of the SHA-256 hash of the bearer token. */
  id: uuid("id").primaryKey(),
  nickname: text("nickname").notNull(),
});

const scoreColumns = {
  deviceId: uuid("device_id")
    .notNull()
    .references(() => devices.id, { onDelete: "cascade" }),
  kind: scoreKind("kind").notNull(),
  source: scoreSource("source").notNull(),
  sortKey: integer("sort_key").notNull(),
  achievedAt: timestamp("achieved_at", { withTimezone: true }).notNull(),
};

export const scores = pgTable(
  "scores",
  { ...scoreColumns, sessionId: text("session_id").notNull() },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.sessionId, table.kind] }),
    index("scores_best_index").on(
      table.deviceId,
      table.kind,
      table.source,
      table.sortKey,
      table.achievedAt,
    ),
    index("scores_period_index").on(table.deviceId, table.kind, table.source, table.achievedAt),
  ],
);

/**
 * Each device's best row of `scores` on each board. It repeats the nickname, since joining
 * `devices` would be most of the cost of reading a top 100.
 */
export const bestScores = pgTable(
  "best_scores",
  { ...scoreColumns, nickname: text("nickname").notNull() },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.kind, table.source] }),
    index("best_scores_order_index").on(
      table.kind,
      table.source,
      table.sortKey,
      table.achievedAt,
      table.deviceId,
    ),
  ],
);

/** Histograms of `best_scores`, from which ranks are summed. See rankBuckets.ts. */
export const rankBuckets = pgTable(
  "rank_buckets",
  {
    kind: scoreKind("kind").notNull(),
    source: scoreSource("source").notNull(),
    width: integer("width").notNull(),
    firstSortKey: integer("first_sort_key").notNull(),
    entryCount: integer("entry_count").notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.source, table.width, table.firstSortKey] })],
);

export const challenges = pgTable(
  "challenges",
  {
    code: text("code").primaryKey(),
    creatorId: uuid("creator_id")
      .notNull()
      .references(() => devices.id, { onDelete: "cascade" }),
    opponentId: uuid("opponent_id").references(() => devices.id, { onDelete: "cascade" }),
    requestId: text("request_id").notNull(),
    distanceM: integer("distance_m").$type<NewChallenge["distanceM"]>().notNull(),
    source: scoreSource("source").notNull(),
    startsAt: timestamp("starts_at", { withTimezone: true }).notNull(),
    endsAt: timestamp("ends_at", { withTimezone: true }).notNull(),
  },
  (table) => [
    unique("challenges_request_unique").on(table.creatorId, table.requestId),
    index("challenges_opponent_index").on(table.opponentId),
  ],
);

export const rateLimitCounters = pgTable(
  "rate_limit_counters",
  {
    key: text("key").primaryKey(),
    hitCount: integer("hit_count").notNull(),
    expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
  },
  (table) => [index("rate_limit_counters_expiry_index").on(table.expiresAt)],
);
