export type GpxErrorReason =
  | 'unreadable'
  | 'too_large'
  | 'empty'
  | 'web_page'
  | 'not_gpx'
  | 'malformed'
  | 'too_complex'
  | 'too_many_points'
  | 'too_long'
  | 'no_points'
  | 'waypoints_only'
  | 'no_usable_points';

/** The only error that reading a GPX file throws. `reason` selects the text that the user sees. */
export class GpxError extends Error {
  constructor(
    readonly reason: GpxErrorReason,
    options?: ErrorOptions,
  ) {
    super(`GPX file rejected with reason "${reason}"`, options);
  }
}
