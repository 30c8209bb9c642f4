/** Returns the preview's query parameters. An absent text parameter is null. */
export function readPreviewOptions() {
  const query = new URLSearchParams(window.location.search);

  return {
    fixture: query.get('fixture'),
    time: query.get('time'),
    permission: query.get('permission'),
    uses24HourClock: query.get('clock') !== '12',
    textScale: Number(query.get('textScale') ?? 1),
    hasPhoneInsets: query.has('insets'),
  };
}

/** Loads the preview again with the given query parameters. */
export function openPreview(parameters) {
  window.location.assign(`/?${new URLSearchParams(parameters)}`);
}
