import type { Badge, BadgeKey } from '@semt/domain';

import { executeStatement, queryRow, queryRows, type Database } from '../../database/query';

/** SQL condition on a row of `routes`: its user visited every stop on the route's date. */
export const IS_ROUTE_COMPLETED = `not exists (
  select place_id from route_stops where route_id = routes.id
  except
  select place_id from place_visits where user_id = routes.user_id and date = routes.date
)`;

export async function insertVisit(database: Database, userId: string, placeId: string, date: string): Promise<void> {
  await executeStatement(
    database,
    `insert into place_visits (user_id, place_id, date)
     values ($1, $2, $3)
     on conflict do nothing`,
    [userId, placeId, date],
  );
}

/** Returns the user's current count toward each badge. */
export function getBadgeCounts(database: Database, userId: string): Promise<Record<BadgeKey, number>> {
  return queryRow<Record<BadgeKey, number>>(
    database,
    `with visits as (
       select place_visits.place_id, place_visits.date, places.category, places.district, places.landmass
       from place_visits
       join places on places.id = place_visits.place_id
       where place_visits.user_id = $1
     ),
     visit_counts as (
       select count(distinct district) as districts_5,
              count(distinct place_id) filter (where category = 'cafe') as cafes_5,
              count(distinct place_id) filter (where category in ('museum', 'gallery', 'historic')) as cultural_sights_5,
              count(distinct place_id) filter (where category in ('park', 'beach', 'viewpoint')) as outdoor_sights_3
       from visits
     ),
     continents_per_day as (
       select count(distinct landmass) as continent_count
       from visits
       where landmass in ('Europe', 'Asia')
       group by date
     ),
     review_counts as (
       select count(*) as first_review, count(*) filter (where is_verified) as verified_reviews_10
       from reviews
       where user_id = $1 and status = 'visible'
     )
     select visit_counts.*,
            review_counts.*,
            (select coalesce(max(continent_count), 0) from continents_per_day) as both_continents,
            (select count(*) from reservations where user_id = $1 and status = 'completed') as reservations_5,
            (select coalesce(max(day_count), 1) from streaks where user_id = $1) as streak_7,
            (select count(*) from routes where user_id = $1 and ${IS_ROUTE_COMPLETED}) as route_completed
     from visit_counts, review_counts`,
    [userId],
  );
}

export async function insertBadges(database: Database, userId: string, keys: BadgeKey[], now: Date): Promise<void> {
  await executeStatement(
    database,
    `insert into badges (user_id, key, earned_at)
     select $1, unnest($2::text[]), $3
     on conflict do nothing`,
    [userId, keys, now],
  );
}

export function listEarnedBadges(database: Database, userId: string): Promise<Badge[]> {
  return queryRows<Badge>(
    database,
    `select id, user_id as "userId", key, earned_at as "earnedAt"
     from badges
     where user_id = $1
     order by earned_at, id`,
    [userId],
  );
}
