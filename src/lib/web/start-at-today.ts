// The browser's twin of `app/+native-intent.ts`.
if (location.pathname === '/')
  history.replaceState(null, '', '/today')
