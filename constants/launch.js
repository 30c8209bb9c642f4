export const LaunchStatus = {
  LOADING: 'loading',
  READY: 'ready',
  UNREADABLE: 'unreadable',
  NEWER_FORMAT: 'newerFormat',
};
