import { type Kysely, sql } from 'kysely'

// One schema for SQLite and PostgreSQL: times are bigint milliseconds, booleans are integers, and
// dates and JSON are text. Keys are checked at commit, so a command's rows may come in any order.
const owner = (table: string, key = 'id'): string =>
  `references ${table} (${key}) on delete cascade deferrable initially deferred`

const TRIP_DETAILS = `
  title text not null, direction text not null, time text not null, time_is text not null,
  zone text not null, place text not null, meeting_point text, rotation integer not null`

const SCHEMA = `
create table meta (key text not null primary key, value text not null);
create table scopes (key text not null primary key, version bigint not null, tend_at bigint);
create index scopes_to_tend on scopes (tend_at) where tend_at is not null;
create table receipts (
  actor text not null, command_id text not null, result_id text, created_at bigint not null,
  primary key (actor, command_id));
create index receipts_by_age on receipts (created_at);
create table attempts (key text not null primary key, points integer not null default 0, expire bigint);
create table leases (job text not null primary key, holder text not null, expires_at bigint not null);

create table users (
  id text not null primary key, email text not null unique, display_name text not null, phone text,
  locale text not null, seats integer, silenced_topics text not null, email_alerts integer not null,
  muted_user_ids text not null, created_at bigint not null);
create table passwords (user_id text not null primary key ${owner('users')}, hash text not null);
create table reset_tokens (
  token_hash text not null primary key, user_id text not null unique ${owner('users')},
  expires_at bigint not null);
create table second_factors (
  user_id text not null primary key ${owner('users')}, key text not null, last_step bigint);
create table recovery_codes (
  user_id text not null ${owner('second_factors', 'user_id')}, code_hash text not null,
  primary key (user_id, code_hash));
create table devices (
  id text not null primary key, user_id text not null ${owner('users')}, name text not null,
  token_hash text not null unique, push_channel text, push_address text unique,
  created_at bigint not null, seen_at bigint not null);
create index devices_by_user on devices (user_id);
create table calendar_feeds (
  user_id text not null primary key ${owner('users')}, nonce text not null,
  token_hash text not null unique);
create table unavailability (
  id text not null primary key, user_id text not null ${owner('users')},
  weekday integer, first_date text, last_date text, direction text);
create index unavailability_by_user on unavailability (user_id);
create table bookings (
  id text not null primary key, user_id text not null ${owner('users')}, group_id text not null,
  occurrence_id text not null, ride_id text not null, starts_at bigint not null, ends_at bigint not null);
create index bookings_by_user on bookings (user_id);
create table notifications (
  id text not null primary key, user_id text not null ${owner('users')}, topic text not null,
  title text not null, body text not null, group_id text, occurrence_id text,
  urgent integer not null, created_at bigint not null, deliver_at bigint not null, read_at bigint);
create index notifications_by_user on notifications (user_id);
create table deliveries (
  id text not null primary key, user_id text not null, notification_id text not null,
  device_id text, step text not null, ticket_id text, due_at bigint not null);
create index deliveries_due on deliveries (due_at);
create table read_marks (
  id text not null primary key, user_id text not null ${owner('users')}, group_id text not null,
  read_through bigint not null);
create index read_marks_by_user on read_marks (user_id);

create table families (
  id text not null primary key, name text not null, home text not null, usual_driver_id text,
  created_at bigint not null);
create table family_members (
  id text not null primary key, family_id text not null ${owner('families')},
  user_id text not null ${owner('users')}, role text not null, name text not null, phone text,
  joined_at bigint not null);
create index family_members_by_family on family_members (family_id);
create index family_members_by_user on family_members (user_id);
create table children (
  id text not null primary key, family_id text not null ${owner('families')},
  first_name text not null, notes text not null, pickup text, needs_booster integer not null,
  created_at bigint not null);
create index children_by_family on children (family_id);
create table absences (
  id text not null primary key, family_id text not null ${owner('families')}, child_id text not null,
  first_date text not null, last_date text not null, direction text, occurrence_id text);
create index absences_by_family on absences (family_id);
create table custodies (
  id text not null primary key, first_family_id text not null ${owner('families')},
  second_family_id text not null ${owner('families')}, homes text not null, pattern text not null,
  overrides text not null);
create index custodies_by_first_family on custodies (first_family_id);
create index custodies_by_second_family on custodies (second_family_id);
create table ride_links (
  id text not null primary key, kind text not null, family_id text not null ${owner('families')},
  sender_id text not null, group_id text not null, occurrence_id text not null,
  ride_id text not null, guest_id text not null, guest_name text not null,
  created_at bigint not null);
create index ride_links_by_family on ride_links (family_id);

create table groups (
  id text not null primary key, name text not null, type text not null, organiser_id text not null,
  co_organiser_ids text not null, destination text not null, zone text not null,
  share_by text not null, margin_minutes integer not null, route text not null,
  children_per_adult integer, created_at bigint not null);
create table invites (
  id text not null primary key, kind text not null, group_id text ${owner('groups')},
  family_id text ${owner('families')}, child_id text, expires_at bigint not null);
create index invites_by_group on invites (group_id);
create index invites_by_family on invites (family_id);
create table group_families (
  id text not null primary key, group_id text not null ${owner('groups')}, family_id text not null,
  name text not null, joined_at bigint not null, welcomed_at bigint, left_at bigint,
  excused integer not null, tally text not null, unrecorded_deficit double precision not null);
create index group_families_by_group on group_families (group_id);
create index group_families_by_family on group_families (family_id);
create table group_adults (
  id text not null primary key, group_id text not null ${owner('groups')}, family_id text not null,
  user_id text not null, name text not null, role text not null, seats integer);
create index group_adults_by_group on group_adults (group_id);
create table group_children (
  id text not null primary key, group_id text not null ${owner('groups')}, family_id text not null,
  child_id text not null, first_name text not null, regular integer not null, route_stop_id text,
  other_home text);
create index group_children_by_group on group_children (group_id);
create table skip_ranges (
  id text not null primary key, group_id text not null ${owner('groups')}, label text not null,
  first_date text not null, last_date text not null);
create index skip_ranges_by_group on skip_ranges (group_id);
create table feeds (
  id text not null primary key, group_id text not null ${owner('groups')}, name text not null,
  is_link integer not null, read_at bigint not null, trouble text, waiting integer not null,
  doubtful_ids text not null);
create index feeds_by_group on feeds (group_id);
create table feed_sources (
  id text not null primary key, group_id text not null ${owner('groups')}, url text,
  sheet text not null, settings text not null, entries text not null, fetch_at bigint);
create index feed_sources_by_group on feed_sources (group_id);
create index feed_sources_due on feed_sources (fetch_at) where fetch_at is not null;
create table venues (
  id text not null primary key, group_id text not null ${owner('groups')}, place text not null);
create index venues_by_group on venues (group_id);
create table messages (
  id text not null primary key, group_id text not null ${owner('groups')}, sender_id text not null,
  text text not null, sent_at bigint not null, archived integer not null);
create index messages_by_group on messages (group_id, archived, sent_at);
create index messages_by_sender on messages (sender_id);

create table series (
  id text not null primary key, group_id text not null ${owner('groups')}, ${TRIP_DETAILS},
  weekdays text not null, start_date text not null, end_date text, riders text not null,
  turns text not null, first_part_id text, created_at bigint not null);
create index series_by_group on series (group_id);
create table occurrences (
  id text not null primary key, group_id text not null ${owner('groups')}, ${TRIP_DETAILS},
  series_id text, original_date text not null, date text not null, at bigint not null,
  is_exception integer not null, cancelled_by text, added_child_ids text not null,
  removed_child_ids text not null, day_homes text not null,
  riders text not null, rides text not null, weights text,
  raised text not null, notice text, archived integer not null);
create index occurrences_by_group on occurrences (group_id, archived, at);
create unique index occurrences_once on occurrences (series_id, original_date)
`

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db)
}
