/** The album's pages take these in rotation. Each paper is dark enough to show a white border. */
export const ALBUM_PAGE_COLORS = [
  { paper: '#CDEDBF', binding: '#58A84E' },
  { paper: '#FFD5C9', binding: '#E8604C' },
  { paper: '#C9E2FF', binding: '#3F8AE0' },
  { paper: '#FFE5AE', binding: '#F2A516' },
  { paper: '#B9EAE6', binding: '#1F9E93' },
  { paper: '#FBD0E4', binding: '#DB5A9B' },
] as const;
