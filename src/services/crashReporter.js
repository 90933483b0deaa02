import * as Sentry from '@sentry/react-native';

const REDACTED = '[redacted]';
const SENSITIVE_KEY =
  /^(lat|lng|coords|coordinates)$|Lat$|Lng$|[lL]atitude|[lL]ongitude|[eE]mail|[tT]oken/;
const SENSITIVE_TEXT = new RegExp(
  [
    /[\w.+-]+@[\w-]+(\.[\w-]+)+/, // email address
    /eyJ[\w-]+\.[\w-]+\.[\w-]*/, // JSON Web Token, including a Mapbox token
    /\b\d{1,3}\.\d{3,}\b/, // decimal degrees
    /[?#]\w+=[^\s"']*/, // query string or fragment of a URL
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

function redactValue(value) {
  if (typeof value === 'string') {
    return value.replace(SENSITIVE_TEXT, REDACTED);
  }
  if (Array.isArray(value)) {
    return value.map(redactValue);
  }
  if (value !== null && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [
        key,
        SENSITIVE_KEY.test(key) ? REDACTED : redactValue(child),
      ]),
    );
  }
  return value;
}

// Redacted when recorded, because a native crash sends breadcrumbs without calling beforeSend.
function redactBreadcrumb(breadcrumb) {
  // Console arguments are arbitrary objects, which may be cyclic or hold unnamed coordinates.
  if (breadcrumb.category === 'console') {
    return null;
  }
  return redactValue(breadcrumb);
}

// Stack frames, release and debug ids stay intact: symbolication needs their exact values.
function redactEvent({ user, request, ...event }) {
  const { message, extra, contexts, exception } = event;
  return {
    ...event,
    ...redactValue({ message, extra, contexts }),
    exception: exception && {
      values: exception.values.map((error) => ({ ...error, value: redactValue(error.value) })),
    },
  };
}

export function createCrashReporter({ dsn }) {
  if (!dsn) {
    return { reportError() {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native network breadcrumbs bypass beforeBreadcrumb, and a map tile's URL is a position.
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
