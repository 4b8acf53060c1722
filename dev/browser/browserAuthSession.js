const CLOSE_POLL_INTERVAL_MS = 300;

/** A browser cannot follow a foyer:// redirect, so the Meta simulator posts that URL to the window that opened it. */
export function openAuthSession(url) {
  const popup = window.open(`${url}&opener_origin=${encodeURIComponent(window.location.origin)}`, '_blank', 'popup');
  if (!popup) {
    return Promise.reject(new Error('the browser blocked the login popup'));
  }
  return new Promise((resolve) => {
    const timer = setInterval(() => popup.closed && finishSession(null), CLOSE_POLL_INTERVAL_MS);
    const handleMessage = (event) => event.source === popup && finishSession(event.data.returnUrl);
    window.addEventListener('message', handleMessage);

    function finishSession(resultUrl) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(resultUrl);
    }
  });
}
