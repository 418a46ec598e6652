// Runs before the first paint, so that a dark theme never starts with a light flash.
try {
  const { theme } = JSON.parse(localStorage.getItem('settings')).data;
  if (theme !== 'system') document.documentElement.style.colorScheme = theme;
} catch {
  // Nothing is stored yet: the system's scheme applies.
}

addEventListener('load', () => {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
});
