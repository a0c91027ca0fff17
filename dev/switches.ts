/** The preview's address switches, listed in docs/developing.md. */
const params = new URLSearchParams(location.search);

export const switches = {
  sampleNames: params.getAll('sample'),
  isCameraDenied: params.get('camera') === 'denied',
  isStorageFull: params.get('storage') === 'full',
  textPercent: Number(params.get('text') ?? 100),
};
