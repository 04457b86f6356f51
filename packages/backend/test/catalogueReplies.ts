/** Every public catalogue switched off, so that none but those a test names can be reached. */
export const NO_CATALOGUES = {
  GTFS_DATA_URL: "off",
  ODPT_PORTAL_URL: "off",
  ODPT_FILES_URL: "off",
  FIXED_URLS_URL: "off",
};

export function gtfsDataZipPath(feedId: string, rid = "current", organisation = "town"): string {
  return `/v2/organizations/${organisation}/feeds/${feedId}/files/feed.zip?rid=${rid}`;
}

/** Has a publisher answer as gtfs-data.jp does, under /v2. A feed needs only its `feed_id`. */
export function listAtGtfsData(
  files: Map<string, unknown>,
  feeds: Record<string, unknown>[],
): void {
  const rows = feeds.map((feed) => ({
    organization_id: "town",
    organization_name: "試験町",
    organization_web_url: "https://town.example/bus",
    feed_name: `${feed.feed_id}バス`,
    feed_pref_id: 28,
    feed_license: "CC BY 4.0",
    feed_license_url: "https://creativecommons.org/licenses/by/4.0/deed.ja",
    real_time: { trip_update_url: "", vehicle_position_url: "", alert_url: "", update_interval: 0 },
    last_updated_at: "2026-03-20",
    last_published_at: "2026-03-20",
    latest_feed_start_date: "2026-04-01",
    latest_feed_end_date: "2039-12-31",
    feed_is_discontinued: false,
    feed_discontinued_date: "",
    file_uid: "first",
    ...feed,
  }));
  const reply = (body: unknown) => ({ code: 200, message: "ok", body });
  files.set("/v2/feeds", reply(rows.map((row) => ({ ...row, file_uid: undefined }))));
  files.set("/v2/files", reply(rows.filter(({ file_uid }) => file_uid)));
}
