const COSTINGS = ['auto', 'pedestrian']

/**
 * The settings that Valhalla will not start without. Its own generator needs Python, which a server
 * may lack. We only ask for routes and matrices, so the other services' limits are nominal.
 */
export function valhallaConfig(tileDir: string): object {
  const trips = {
    max_distance: 1_000_000,
    max_locations: 52,
    max_matrix_distance: 400_000,
    max_matrix_location_pairs: 2500,
  }
  const walking = { min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 10_000 }
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: tileDir,
      max_cache_size: 200_000_000,
      concurrency: 2,
      include_bicycle: false,
    },
    loki: {
      actions: ['route', 'sources_to_targets'],
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: 500,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal', clear_reserved_memory: true },
    odin: {},
    meili: {
      mode: 'auto',
      customizable: [],
      default: { breakage_distance: 2000 },
      grid: { size: 500, cache_size: 1000 },
    },
    service_limits: {
      ...Object.fromEntries(COSTINGS.map((costing) => [costing, { ...trips, ...walking }])),
      isochrone: {
        max_contours: 1,
        max_time_contour: 1,
        max_distance: 1,
        max_locations: 1,
        max_distance_contour: 1,
      },
      trace: {
        max_distance: 1,
        max_gps_accuracy: 1,
        max_search_radius: 1,
        max_shape: 1,
        max_alternates: 1,
        max_alternates_shape: 1,
      },
      skadi: { max_shape: 1, min_resample: 1 },
      status: { allow_verbose: false },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 500_000,
      max_alternates: 0,
    },
  }
}
