import helmet from 'helmet';

/** Helmet's headers. They are the same for every reply, so they are worked out once. */
export function securityHeaders({isHttps, publicUrl}) {
  const headers = {};
  const recorder = {
    setHeader: (name, value) => (headers[name.toLowerCase()] = value),
    removeHeader() {},
  };
  const setHeaders = helmet({
    hsts: isHttps && {includeSubDomains: false},
    contentSecurityPolicy: {
      directives: {
        // Previews of picked files, and the QR scanner's worker, are blob: addresses.
        imgSrc: ["'self'", 'data:', 'blob:'],
        // The player feeds video and captions through blob: and data: addresses, and the studio's AAC encoder is WebAssembly.
        mediaSrc: ["'self'", 'blob:', 'data:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', publicUrl.replace(/^http/, 'ws')],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  setHeaders({}, recorder, () => {});
  return headers;
}
